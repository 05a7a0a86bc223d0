id: hire-for-the-work
name: Hire for the Work
authors: [Imani Thornbury]
synopsis: >-
  A wonderful interview can be the start of a terrible hire. Learn to describe the job in three results, build a
  45-minute work sample, ask the follow-ups that get past a rehearsed answer, and choose on evidence you can point to.
topics: [Hiring, Decisions]
price: 7.99
currency: USD
