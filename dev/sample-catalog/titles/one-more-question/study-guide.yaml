draftedBy: ai
summary: >-
  A manager with quick answers soon has a queue at the door. The remedy is small: when an answer arrives, ask one more
  question before giving it. Set in a busy veterinary practice, the book offers five plain questions, teaches you to
  wait and listen, marks the occasions when you should simply tell people, and shows that useful coaching can fit into
  four minutes in a corridor.
sections:
  - name: The Queue at Your Door
    summary: >-
      Quick answers train capable people to stop thinking, and often solve the wrong problem. Count how often you lead
      with a solution.
    situations: [answer-queue, no-initiative]
    relatedSituations: [cannot-be-away, poor-listening, coaching-questions]
    ideas:
      - id: ask-before-you-answer
        key: true
        headline: Ask one question before you answer
        explanation: >-
          People queue at your door because asking is faster and safer than deciding. Hold your answer for the length of
          one question and they begin to do the thinking. You can still give it afterwards.
        quotation: >-
          Every quick answer you give teaches someone that asking you is cheaper than thinking.
        example: >-
          Before you change anything, find out where you stand. For two days, keep a scrap of paper by you and make a
          mark each time somebody brings you a problem. Circle the mark if your first sentence was a solution.
        action: >-
          For two days, tally the problems brought to you and circle each one that you met with a solution.
        question: >-
          Why do capable people keep bringing you problems they could solve themselves?
        situations: [answer-queue, no-initiative, cannot-be-away]
      - id: look-past-the-first-problem
        headline: Look past the first problem
        explanation: >-
          A small request is often a way of testing the water. Answer it instantly and you may never hear about the
          larger trouble behind it.
        quotation: >-
          The first problem a person brings you is usually the one that is easiest to say aloud. They are seeing what
          you do with it before they risk the other.
        example: >-
          One of the eleven had asked whether he might swap his Thursday shift, and she had said yes. It was his fourth
          swap in six weeks. He was avoiding a senior vet who shouted at him in theatre, and he had an interview
          elsewhere on the Monday.
        action: >-
          When a routine request comes up yet again, ask what lies behind it before you say yes.
        question: >-
          Why can a correct, quick answer to someone’s question still be of no use?
        situations: [poor-listening, coaching-questions, answer-queue]
  - name: Five That Earn Their Keep
    summary: >-
      Five short questions cover most coaching: what was tried, what is hard, when it last happened, what they would do
      alone and what comes first.
    situations: [coaching-questions]
    relatedSituations:
      [
        quick-coaching,
        negative-attitude,
        answer-queue,
        task-bounces-back,
        no-initiative,
        unconfident-report,
        train-junior,
      ]
    ideas:
      - id: find-the-hard-part
        key: true
        headline: Find the hard part first
        explanation: >-
          Ask what they have tried, then which part is hard. If you hear “always” or “never”, ask about the last time.
          Most tangles have a single knot, and it is rarely where you assumed.
        quotation: >-
          Find out which part is hard before you help, or you will explain the easy parts at length.
        example: >-
          A nurse who says she cannot get the stock order done may understand the stock, the supplier and the software
          perfectly well, and be unable to face telling a partner that his favourite sutures are too expensive.
        action: >-
          Meet the next problem with “What have you tried so far?” and then “Which part is the hard part?”
        question: >-
          Someone brings you a tangled problem. What do you ask before you start helping?
        situations: [coaching-questions, quick-coaching, negative-attitude, train-junior]
      - id: ask-what-they-would-do
        key: true
        headline: Ask what they would do without you
        explanation: >-
          “What would you do if I were away?” frees people to offer the answer they already have. Accept it unimproved
          when you can, and finish by asking for the first step and its time.
        quotation: >-
          If their plan is safe and roughly as good as yours, say “Do that”, and add nothing. The small improvement you
          are longing to make would turn it into your plan.
        action: >-
          Ask “What would you do if I were away?” and, if the plan is safe, say only “Do that.”
        question: >-
          A report’s plan is safe and nearly as good as yours. What do you say?
        situations: [answer-queue, task-bounces-back, no-initiative, unconfident-report]
      - id: ask-without-why
        headline: Ask without saying “why”
        explanation: >-
          Your position turns a curious question into an accusation, and people start defending themselves. Ask what
          they hoped would happen and you will hear their real reasoning.
        quotation: >-
          From the person who signs the appraisal, “Why did you do that?” is heard as a charge, and you will get the
          case for the defence.
        example: >-
          “What were you hoping would happen?” obtains the same facts with the witness still on your side.
        action: >-
          Replace “Why did you do that?” with “What were you hoping would happen?” all week.
        question: >-
          What can a manager ask in place of “Why did you do that?”
        situations: [coaching-questions]
  - name: What to Do with Your Face
    summary: >-
      A question works only if you wait for the answer. Count to seven, hand back the word that stands out, and ask what
      you have missed.
    situations: [poor-listening]
    relatedSituations: [coaching-questions, shallow-one-to-ones]
    ideas:
      - id: count-to-seven
        key: true
        headline: Ask once, then count to seven
        explanation: >-
          The pause that feels awkward to you is where the other person thinks. Rephrasing or suggesting answers takes
          the problem away from them. Shut the laptop and wait.
        quotation: >-
          Ask one question, then close your mouth and count slowly to seven.
        example: >-
          The silence feels long to you because you have nothing to do in it; the other person is busy. If their eyes
          have drifted off to the window, they are working, and you should no more interrupt than you would jog the
          elbow of someone carrying soup.
        action: >-
          After each question in your next conversation, count silently to seven before you speak again.
        question: >-
          You have asked a question and met silence. What do you do next?
        situations: [poor-listening, coaching-questions]
      - id: hand-back-their-word
        headline: Hand back their own word
        explanation: >-
          One unexpectedly strong word often marks the real problem. Repeat it exactly, without softening it. When you
          think you understand, sum up and ask what you have missed.
        quotation: >-
          Listen for the word that seems a size too large for its sentence, and hand it back.
        example: >-
          Use their word exactly. If she says humiliating and you say “So you’re finding it a bit frustrating”, you have
          told her which feelings you are prepared to hear about. And when you think you have understood, say the thing
          back in a sentence and ask, “What have I missed?”
        action: >-
          Repeat one striking word as a question today, and end your summary with “What have I missed?”
        question: >-
          While listening, which word should you pick up, and what do you do with it?
        situations: [poor-listening, shallow-one-to-ones]
  - name: When to Just Tell Them
    summary: >-
      Give a straight answer when the matter is urgent, factual, new to the person or already decided. When the trouble
      is personal and serious, stop coaching and find help.
    situations: [ask-or-tell, personal-trouble, train-junior]
    ideas:
      - id: know-when-to-tell
        key: true
        headline: Know when to just tell them
        explanation: >-
          Answer directly when something is urgent or unsafe, when they need a fact, when they are new to the task, or
          when you have already decided. Questions at those moments are a guessing game.
        quotation: >-
          Questions draw out what a person already has. They cannot draw out a fact the person never knew.
        example: >-
          Show a beginner how it is done, and save your questions for their third attempt.
        action: >-
          Before coaching, check whether it is urgent, factual, new to them or already settled. If so, tell them.
        question: >-
          In which four cases should you give a straight answer and skip the coaching?
        situations: [ask-or-tell, train-junior]
      - id: advise-second-and-briefly
        headline: Go second, and be brief
        explanation: >-
          An order disguised as a question fools nobody. Hear their thinking, offer yours openly in under a minute, and
          hand the problem back.
        quotation: >-
          If you have advice, give it as advice, so that it can be argued with.
        example: >-
          Hear their thinking first. Then say, “I’ve got one thought, if it’s useful”, give it in under a minute, and
          return the problem to its owner: “How does that fit with what you know?” They frequently know something that
          sinks it.
        action: >-
          Give your next piece of advice after hearing theirs, then ask, “How does that fit with what you know?”
        question: >-
          How do you give advice without taking the problem away from its owner?
        situations: [ask-or-tell]
      - id: stop-coaching-and-find-help
        headline: Know when to stop coaching
        explanation: >-
          Some troubles need a professional. Your part is to receive the news kindly, ease the work and help them reach
          someone qualified. If they may be in danger, do so that same day.
        quotation: >-
          And sometimes one more question uncovers a matter that is no business of a manager’s to solve: a drinking
          problem, a frightening marriage, a despair. Stop coaching.
        example: >-
          Say that you are glad they told you, ask what would help at work this week, and help them reach somebody
          qualified. If you think they are in danger, do that before either of you goes home.
        action: >-
          Find out what support your organisation offers, and keep the contact details to hand.
        question: >-
          A conversation uncovers serious trouble in someone’s private life. What is your part?
        situations: [personal-trouble]
  - name: Four Minutes in a Corridor
    summary: >-
      A whole coaching conversation can take four minutes. Warn people that you are changing, start with one question,
      and follow up afterwards.
    situations: [quick-coaching]
    relatedSituations: [coaching-questions, task-bounces-back]
    ideas:
      - id: start-with-one-question
        key: true
        headline: Start with a single question
        explanation: >-
          Coaching fits into the corridor conversations you already have. Tell people what you are trying, so it does
          not feel like a test, and build the habit one piece at a time.
        quotation: >-
          Then choose a single question from the five and use it for a week, with one or two people. Add the count of
          seven in the second week.
        example: >-
          Say, “I’ve noticed I jump in with answers. I’m going to ask what you think first. It isn’t a test, and if you
          only need a fact, say so.”
        action: >-
          Tell your team you will be asking what they think first, and use one question all week.
        question: >-
          You have little time and want to start coaching. How do you begin?
        situations: [quick-coaching, coaching-questions]
      - id: ask-how-it-went
        headline: Ask how it went
        explanation: >-
          Following up shows that you left the problem with them out of confidence. After a month, count again: success
          looks like fewer visits, about more interesting things.
        quotation: >-
          When you leave a problem with someone, ask afterwards how it went, or they will conclude that you were merely
          getting rid of it.
        example: >-
          After a month, get out the scrap of paper and count again. Judge your coaching by the problems that no longer
          reach you. Dilys had twenty-two marks, nine of them circled, and she thought most of the nine deserved it.
        action: >-
          Go back to someone you left a problem with and ask how it went.
        question: >-
          You have left a problem with its owner. What must you do afterwards?
        situations: [quick-coaching, task-bounces-back]
