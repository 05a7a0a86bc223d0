id: the-quiet-hour
name: The Quiet Hour
authors: [Mei Lindqvist]
synopsis: >-
  The most important thing on your list has been there since spring, and nobody is chasing you for it. Mei Lindqvist
  shows how to find one uninterrupted hour in a manager’s day, what to tell the people who need you, how to get
  through the first ten minutes, and how to begin again after the week when it all falls apart.
topics: [Focus, Habits]
narrator: Synthetic voice
price: 3.99
currency: USD
