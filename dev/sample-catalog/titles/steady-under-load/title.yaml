id: steady-under-load
name: Steady Under Load
authors: [Anselm Okoro]
synopsis: >-
  Five short talks for the weeks when there is more to do than can be done and everyone is looking at you. Drawing
  on one hard winter in a hospital, Anselm Okoro explains how to spot your own warning signs, what to do in the
  first minute of a crisis, which standards to lower on purpose, and how to leave the day at work. Made for
  listening on the way home.
topics: [Resilience, Habits]
narrator: Synthetic voice
price: 4.99
currency: USD
