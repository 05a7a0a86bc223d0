name: Imani Thornbury
bio: >-
  Imani Thornbury is the pen name of a Cairnway sample author, not a real person. The Thornbury titles are for
  people in their first years of managing: what to say on Monday, what to write down, and what to stop doing
  yourself. They were written by a language model, and their cases are invented.
