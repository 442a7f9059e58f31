#!/usr/bin/env bash
# Regenerates samples.json, the media that the stand-ins return. Needs ffmpeg.
set -euo pipefail
cd "$(dirname "$0")"
output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT

# A yard at dusk: a fence, a lit store and a container.
scene='color=0x2b3555:s=480x360:r=10,
  drawbox=0:0:480:70:0x232b48:fill,drawbox=0:250:480:110:0x3a3f4c:fill,
  drawbox=40:120:210:130:0x59617a:fill,drawbox=30:108:230:14:0x1b2036:fill,
  drawbox=65:150:50:36:0xffd479:fill,drawbox=160:160:60:90:0x1b2036:fill,
  drawbox=290:175:170:85:0xb4553a:fill,drawbox=0:320:480:6:0xd9b44a:fill,
  drawgrid=w=60:t=2:c=0x11152a@0.5'
tone='sine=frequency=440:sample_rate=16000,volume=0.3'

encode_media() { ffmpeg -loglevel error -f lavfi -i "$@"; }
encode_media "$scene" -frames:v 1 -q:v 8 "$output_directory/photo.jpg"
encode_media "$scene" -t 3 -c:v libx264 -crf 34 -pix_fmt yuv420p -movflags +faststart "$output_directory/video.mp4"
encode_media "$tone" -t 3 -c:a aac -b:a 12k -movflags +faststart "$output_directory/audio.m4a"

cat >samples.json <<JSON
{
  "audio": "data:audio/mp4;base64,$(base64 <"$output_directory/audio.m4a" | tr -d '\n')",
  "photo": "data:image/jpeg;base64,$(base64 <"$output_directory/photo.jpg" | tr -d '\n')",
  "video": "data:video/mp4;base64,$(base64 <"$output_directory/video.mp4" | tr -d '\n')"
}
JSON
