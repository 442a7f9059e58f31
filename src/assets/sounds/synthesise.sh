#!/bin/sh
# Regenerates the notification sounds. Requires SoX.
set -eu
cd "$(dirname "$0")"

# One rising and one falling sweep, four times. Android loops this file.
sox -D '|sox -n -p synth 0.5 square 700:1500' '|sox -n -p synth 0.5 square 1500:700' \
  -c 1 -b 16 siren.wav gain -9 lowpass 4000 repeat 3 fade 0.005 4 0.005 rate 22050 norm -1
cp siren.wav ../../../android/app/src/main/res/raw/siren.wav

# iOS cannot loop a notification sound and rejects one longer than 30 s.
sox -D siren.wav -e u-law siren_long.wav repeat 6

# iOS vibrates only for a notification that has a sound.
sox -D -n -r 8000 -c 1 -b 16 silence.wav trim 0 0.5
