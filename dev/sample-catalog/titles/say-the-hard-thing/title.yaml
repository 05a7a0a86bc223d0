id: say-the-hard-thing
name: Say the Hard Thing
authors: [Ruth Calloway-Sen]
synopsis: >-
  There is a conversation you keep having in the shower and never with the person concerned. Ruth Calloway-Sen takes
  one long-running quarrel between two colleagues and rebuilds it line by line: how to get your complaint into a
  single sentence, how to open, what to say to denial, tears or a counter-attack, and how to face each other the
  next morning.
topics: [Feedback, Conflict]
narrator: Synthetic voice
price: 5.99
currency: USD
