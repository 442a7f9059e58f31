from dev.seed.features.visitors import seed_feature
from dev.seed.sample import load_sample


def create_sample_visitors() -> None:
    seed_feature(load_sample())
