id: hand-it-over
name: Hand It Over
authors: [Imani Thornbury]
synopsis: >-
  You know you should delegate. You also know that explaining the job would take three times as long as doing it.
  Imani Thornbury follows one stubborn task from her desk to someone else’s, and gives you the sum that shows when a
  handover pays, a five-line brief, and the words for the day the work comes back worse than you would have done it.
topics: [Delegation, New managers]
narrator: Synthetic voice
price: 4.99
currency: USD
