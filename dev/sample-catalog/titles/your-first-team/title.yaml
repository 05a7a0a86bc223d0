id: your-first-team
name: Your First Team
authors: [Imani Thornbury]
synopsis: >-
  On Friday you were good at your job. On Monday six people report to you, including your closest friend and the
  colleague who wanted the role. Imani Thornbury takes you through one team’s first year with a new manager: what to
  say on day one, five questions to ask before you change anything, how to hear bad news early, and how to tell
  someone their work is not good enough.
topics: [New managers, Trust]
narrator: Synthetic voice
price: 8.99
currency: USD
