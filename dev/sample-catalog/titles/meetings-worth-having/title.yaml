id: meetings-worth-having
name: Meetings Worth Having
authors: [Mei Lindqvist]
synopsis: >-
  When a studio lost its seventeen recurring meetings by accident, only six were missed. Here are the four kinds worth
  keeping, each set out like a recipe: how long, how many chairs, what to say, and what you should have when you leave.
topics: [Communication, Focus]
price: 4.99
currency: USD
