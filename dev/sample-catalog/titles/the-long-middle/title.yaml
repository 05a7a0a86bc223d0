id: the-long-middle
name: The Long Middle
authors: [Tomás Verhagen]
synopsis: >-
  The launch went well, and now everything is worse. In five blunt letters to a director partway through a
  reorganisation, her old mentor covers the dip, the resistance, her own boredom, and how to tell whether to stop.
topics: [Change, Resilience]
price: 5.99
currency: USD
