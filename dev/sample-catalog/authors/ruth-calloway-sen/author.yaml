name: Ruth Calloway-Sen
bio: >-
  Ruth Calloway-Sen is the pen name of a Cairnway sample author, not a real person. The Calloway-Sen titles take
  feedback, coaching and conflict one line of dialogue at a time, with words you can borrow. They were written by
  a language model, and their cases are invented.
