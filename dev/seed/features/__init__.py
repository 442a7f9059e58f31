"""Each module here defines seed_feature(sample), and runs once for the main organisation."""
