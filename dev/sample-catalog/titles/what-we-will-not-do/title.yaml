id: what-we-will-not-do
name: What We Will Not Do
authors: [Tomás Verhagen]
synopsis: >-
  A family laundry doubled its profit by resigning its largest customer. With the books open, Verhagen shows how to find
  what is scarce, write five refusals that anyone can apply, leave work decently, and survive the tempting exception.
topics: [Strategy, Decisions]
price: 8.99
currency: USD
