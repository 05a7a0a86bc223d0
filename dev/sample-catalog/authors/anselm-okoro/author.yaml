name: Anselm Okoro
bio: >-
  Anselm Okoro is the pen name of a Cairnway sample author, not a real person. The Okoro titles are unhurried
  essays on keeping your word and keeping your head when other people depend on both. They were written by a
  language model, and their cases are invented.
