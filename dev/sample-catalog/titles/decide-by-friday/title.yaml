id: decide-by-friday
name: Decide by Friday
authors: [Tomás Verhagen]
synopsis: >-
  One company spent $120,000 on not making up its mind. Follow the five working days in which it finally did: price the
  delay, find a third option, get only the facts that matter, invite the attack, and announce a decision that stays made.
topics: [Decisions, Strategy]
price: 6.99
currency: USD
