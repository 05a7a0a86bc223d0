draftedBy: ai
summary: >-
  Feedback works when it is specific enough to agree with and small enough to act on. Following one manager and one
  missed deadline, these six lessons take you from a private verdict to a plain fact, check your own part, and give you
  four lines to say. You then learn to meet pushback, notice the next attempt and ask for feedback of your own.
sections:
  - name: From verdict to fact
    summary: >-
      Words such as careless or negative are verdicts. Climb down to what you saw or heard, and choose two recent
      examples.
    situations: [word-complaint, negative-attitude, write-feedback]
    relatedSituations: [abrasive-report, distracted-report, careless-work]
    ideas:
      - id: climb-down-to-the-fact
        key: true
        headline: Turn your verdict into a fact
        explanation: >-
          Call someone careless or negative and they will recall every time they were the opposite. Keep asking what you
          saw or heard, until attitude becomes an action and “always” becomes a number.
        quotation: >-
          You have reached a fact when the other person could agree with it and still keep their self-respect.
        example: >-
          On two of the last three Saturdays, the final guest numbers reached the kitchen after the food had been
          ordered. That is a fact. Oliver may have an explanation, but he can hardly have a different set of Saturdays.
        action: >-
          Write your one-word verdict on someone, then the thing you saw or heard that lies beneath it.
        question: >-
          When preparing feedback, how do you know that you have reached a fact?
        situations: [word-complaint, negative-attitude, abrasive-report, distracted-report, write-feedback]
      - id: bring-two-examples
        headline: Bring two recent examples
        explanation: >-
          Use only what you have seen for yourself, and check any hearsay before you speak. A long list makes a person
          feel watched, and they stop hearing the point.
        quotation: >-
          Two examples show a pattern, while six suggest that you have been keeping a file.
        action: >-
          Choose the two most recent examples that you witnessed, and leave the others out.
        question: >-
          How many examples should you bring to a feedback conversation, and why?
        situations: [word-complaint, careless-work]
  - name: Check your own part
    summary: >-
      Before giving feedback, check that the person knew what you wanted and was able to do it, and that the lapse has a
      real cost.
    situations: [distracted-report]
    relatedSituations:
      [
        unclear-expectations,
        careless-work,
        train-junior,
        word-complaint,
        underperformer,
        unclear-brief,
        decide-to-dismiss,
      ]
    ideas:
      - id: check-that-you-said-it
        key: true
        headline: Check that you ever said it
        explanation: >-
          What seems obvious to you may never have been spoken. If you cannot recall the occasion, begin afresh with the
          standard and the reason for it.
        quotation: >-
          When you have never stated an expectation, state it now and leave the past out of it.
        example: >-
          You might say, “I should have told you this at the start, and I’m sorry I didn’t.” Then give the standard and
          the reason for it.
        action: >-
          Recall when you stated the standard. If you cannot, state it this week with the reason.
        question: >-
          You are about to criticise someone for missing a standard you never stated. What do you do?
        situations: [unclear-expectations, underperformer, distracted-report, unclear-brief, decide-to-dismiss]
      - id: imagine-your-best-person
        headline: Picture your best person there
        explanation: >-
          Ask whether anyone could have succeeded with that time and information. Someone who has never done the task
          properly probably needs to be shown how.
        quotation: >-
          A useful test is to imagine your best person in the same seat, during the same week. If your best person would
          have failed too, fix the job before you correct the person.
        example: >-
          She explained the deadline in January, and Oliver met it all through the spring. He knew, and he has shown
          that he can.
        action: >-
          Imagine your best person in the same seat that week, and list what would have stopped them.
        question: >-
          How do you test whether a failure lies with the person or with the job?
        situations: [underperformer, careless-work, train-junior, decide-to-dismiss]
      - id: name-the-cost
        headline: Name the cost, or let it go
        explanation: >-
          Some habits merely differ from yours. Feedback is worth giving when you can point to harm done to the work or
          to a colleague.
        quotation: >-
          If you can’t name a cost to the work or to another person, you may simply have a preference, and you can keep
          that to yourself.
        example: >-
          One last precaution is to name the cost. Late numbers meant two emergency orders and three hundred dollars.
        action: >-
          Write down what the behaviour has cost. If you find nothing, drop the complaint.
        question: >-
          How do you tell a matter for feedback from a personal preference?
        situations: [distracted-report, word-complaint]
  - name: Say it in four lines
    summary: >-
      Give the fact, the cost, a question and a request, within two days. Listen to the answer before you settle on the
      remedy.
    situations: [open-conversation, distracted-report, abrasive-report, write-feedback]
    relatedSituations:
      [
        word-complaint,
        careless-work,
        negative-attitude,
        underperformer,
        defiant-report,
        meeting-disruption,
        colleague-poor-work,
      ]
    ideas:
      - id: fact-cost-question-request
        key: true
        headline: Say it in four lines
        explanation: >-
          State the fact, name one cost, ask what has been happening, and make a request. Skip the opening compliment,
          and reach your question within thirty seconds.
        quotation: >-
          Everyday feedback needs about five minutes and somewhere you won’t be overheard. Give it within two days,
          while you both still remember the same event.
        example: >-
          The first line is the fact. Helen says, “For two of the last three weddings, the guest numbers reached the
          kitchen after the order had gone.”
        action: >-
          Say your fact, cost and question aloud against a clock, and trim them to thirty seconds.
        question: >-
          What are the four lines of everyday feedback?
        situations:
          [
            open-conversation,
            word-complaint,
            abrasive-report,
            distracted-report,
            defiant-report,
            meeting-disruption,
            write-feedback,
            colleague-poor-work,
          ]
      - id: ask-before-the-remedy
        headline: Hear their side before the remedy
        explanation: >-
          The cause may be the opposite of what you assumed, and the wrong cure will make it worse. Ask, and give them
          as long as they need.
        quotation: >-
          So the man she was calling careless has been late because he was being too careful. Had she skipped the
          question, she would have told him to take more care, and made the problem worse. Ask for their account before
          you settle on the remedy.
        example: >-
          Oliver says that both couples were still waiting on relatives, and he didn’t like to send a number that might
          be wrong.
        action: >-
          After stating the fact and the cost, ask “What’s been happening at your end?” and listen.
        question: >-
          In a feedback conversation, why must your question come before your request?
        situations: [open-conversation, careless-work, negative-attitude, underperformer]
      - id: request-something-specific
        headline: Ask for something they can do
        explanation: >-
          “Stop being late” names only the problem. Say what to do and when, shaped by what you have just heard.
        quotation: >-
          A good request describes something to do on a particular occasion. Asking someone to stop being late leaves
          them to invent the method themselves.
        example: >-
          “Next time, send your best estimate by noon on Wednesday, and say how far it might move.”
        action: >-
          Word your request as “Next time”, followed by one action and one occasion.
        question: >-
          What makes a good request at the end of a piece of feedback?
        situations: [word-complaint]
  - name: When they push back
    summary: >-
      People deny, deflect or despair. Check the facts together, divide the problem or return it to its proper size, and
      aim for agreement about next time.
    situations: [defensive-reaction]
    relatedSituations: [defiant-report, negative-attitude, unconfident-report]
    ideas:
      - id: aim-for-next-time
        key: true
        headline: Aim for agreement on next time
        explanation: >-
          Most people defend themselves first and reflect later. If they dispute the facts, offer to check together. Add
          no second complaint, and pause until tomorrow if either of you is too upset.
        quotation: >-
          You need agreement about what happens next time, and you can do without a confession.
        example: >-
          Don’t repeat yourself more firmly, and don’t call in other people as witnesses. Offer to check. Say, “I may
          have it wrong, so let’s look at the dates together.” If you do have it wrong, say so at once and thank them.
        action: >-
          Prepare your reply to “That’s not true”, and decide what you need agreed for next time.
        question: >-
          Someone will not admit the fault you raised. What do you really need from the conversation?
        situations: [defensive-reaction, defiant-report]
      - id: divide-the-problem
        headline: Divide the problem
        explanation: >-
          When they blame clients, systems or colleagues, much of it will be true. Agree where you can, take on your
          part, and ask about the piece that is in their hands.
        quotation: >-
          People will own their share of a problem more readily once you have stopped asking them to own all of it.
        example: >-
          Say, “I’ll take up the booking form with sales, but which part is in your hands?”
        action: >-
          Meet the next “It’s not my fault” by agreeing with what is true and asking which part is theirs.
        question: >-
          How do you answer “It’s not my fault” when giving feedback?
        situations: [defensive-reaction, negative-attitude]
      - id: keep-it-its-proper-size
        headline: Keep it to its proper size
        explanation: >-
          “I’m useless at this” tempts you to withdraw the feedback in order to comfort them. Say what they do well, and
          restate the one small thing you are asking for.
        quotation: >-
          You will be tempted to take everything back. Instead, return the matter to its proper size.
        example: >-
          Say, “You run good events, and this is about one email on a Wednesday.”
        action: >-
          Prepare one sentence that names what they do well and the single thing that needs to change.
        question: >-
          Someone answers your feedback with “I’m useless at this”. What do you say?
        situations: [defensive-reaction, unconfident-report]
  - name: Notice the next attempt
    summary: >-
      Be there for the first attempt and praise it exactly. Treat one slip lightly, name a pattern plainly and say when
      the matter is closed.
    situations: [after-conversation, recognition]
    relatedSituations: [chasing-commitments, underperformer, write-feedback]
    ideas:
      - id: notice-the-first-attempt
        key: true
        headline: Notice the first attempt
        explanation: >-
          A problem that has stopped makes no noise, so improvement is easy to miss. Work out when their next chance
          will come, and make a point of looking.
        quotation: >-
          The first attempt at a new habit is the one that most needs to be noticed.
        example: >-
          The following Wednesday he sends an estimate at half past eleven, which goes against all his instincts.
          Nothing happens. Helen hasn’t noticed, because a problem that doesn’t occur makes no noise. He concludes that
          she sees only his failures, or that it can’t have mattered very much.
        action: >-
          Put their next chance to get it right in your calendar, and be there to see it.
        question: >-
          After giving feedback, which moment most needs your attention?
        situations: [after-conversation, recognition]
      - id: praise-exactly
        headline: Make your praise exact
        explanation: >-
          Say what they did and what it made possible. If the attempt was half right, name the half that worked before
          asking for the rest.
        quotation: >-
          Make your praise as exact as your complaint was. Telling someone they are a star is pleasant, but it doesn’t
          tell them what to repeat.
        example: >-
          Helen says, “Your estimate came in before noon, and the chef did the whole order in one go.”
        action: >-
          Praise one person today by naming what they did and the difference it made.
        question: >-
          What does useful praise contain that “you’re a star” lacks?
        situations: [recognition, write-feedback]
      - id: remind-then-close
        headline: Remind lightly, then close it
        explanation: >-
          One slip needs only a few words. Repeated slips need a talk about the broken agreement and what follows. When
          things come right, say so, or they will go on worrying.
        quotation: >-
          After three or four good occasions, tell them that the matter is finished. People go on worrying about a
          criticism long after the manager has forgotten making it.
        example: >-
          A single slip calls for a reminder of about five words, with no sighing. If it keeps happening, the subject
          has changed, and you should say so. “We agreed on Wednesdays, it has been missed twice since, and I need to
          understand why.”
        action: >-
          Tell someone who fixed a problem a while ago that the matter is finished.
        question: >-
          Someone has acted on your feedback three or four times running. What do you tell them?
        situations: [after-conversation, chasing-commitments, underperformer]
  - name: Ask for your own
    summary: >-
      Ask a question narrow enough to be safe, receive the answer without explaining yourself, and respond within a week.
    situations: [get-feedback, receive-criticism]
    relatedSituations: [better-leader]
    ideas:
      - id: ask-for-one-change
        key: true
        headline: Ask for one change next time
        explanation: >-
          “Any feedback?” is too large and too risky to answer. Choose one area and one occasion, and ask for a single
          change. If nothing comes, offer a suspicion of your own for them to watch.
        quotation: >-
          People who would never criticise your past will quite happily advise you about your future.
        example: >-
          First choose one area, such as the way you brief the team. Then choose one occasion, such as this morning.
          Then ask for one change. Helen asks, “What’s one thing I could do differently at next week’s briefing?”
        action: >-
          Ask one person, “What’s one thing I could do differently at next week’s meeting?”
        question: >-
          How do you make it safe for a report to give you honest feedback?
        situations: [get-feedback, better-leader]
      - id: thank-without-explaining
        key: true
        headline: Say thank you, and do not explain
        explanation: >-
          The first criticism you are offered is a test of how you take it. Keep your good reasons to yourself, get an
          example, and come back within a week with a change or an answer.
        quotation: >-
          When you explain yourself to someone who has just risked criticising you, they hear that it wasn’t worth the
          risk.
        example: >-
          Ask for an example, write it down, and say thank you. Within a week, either change something or tell them why
          you won’t. If they are happy to be named, give them the credit in front of the others.
        action: >-
          When you are next criticised, ask for an example, write it down and say thank you.
        question: >-
          A colleague criticises something that you had a good reason for. How do you respond?
        situations: [receive-criticism, get-feedback]
