name: Mei Lindqvist
bio: >-
  Mei Lindqvist is the pen name of a Cairnway sample author, not a real person. The Lindqvist titles count where
  a working week goes, then change one small thing at a time until there is room to think. They were written by a
  language model, and their cases are invented.
