id: one-more-question
name: One More Question
authors: [Ruth Calloway-Sen]
synopsis: >-
  The faster you answer, the longer the queue at your door. A former mediator offers five plain questions that help
  people solve their own problems, shows what to do in the silence afterwards, and says when you should just tell them.
topics: [Coaching, Communication]
price: 0
currency: USD
minTier:
  ebook: none
