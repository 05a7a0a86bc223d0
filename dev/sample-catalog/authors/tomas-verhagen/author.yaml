name: Tomás Verhagen
bio: >-
  Tomás Verhagen is the pen name of a Cairnway sample author, not a real person. The Verhagen titles treat
  decisions, strategy and change as things with a cost, an owner and a date. They were written by a language
  model, and their cases are invented.
