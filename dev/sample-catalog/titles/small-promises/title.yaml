id: small-promises
name: Small Promises
authors: [Anselm Okoro]
synopsis: >-
  A hospital manager says “Leave it with me” about a trolley wheel, and forgets. Five essays on how trust is really won
  and lost: hearing the promises you make, making fewer, and what to say when you are going to break one.
topics: [Trust, Character]
price: 3.99
currency: USD
