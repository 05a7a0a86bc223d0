draftedBy: ai
summary: >-
  The conversation you are avoiding costs more each month, and the other person may have no idea that anything is wrong.
  A mediator follows one workplace grievance from silence to settlement: reduce the complaint to a single fair sentence,
  say it in the first thirty seconds, stay steady through the first reaction, and finish with an agreement about what
  each of you will do differently.
sections:
  - name: Everyone Knows but Martin
    summary: >-
      Hints go unread and delay makes the subject harder. Once you are complaining to others, it is time to speak to the
      person or let it go.
    situations: [avoiding-conversation]
    relatedSituations:
      [people-pleasing, gossip, team-conflict, cofounder-conflict, colleague-poor-work, colleague-habit, peer-friction]
    ideas:
      - id: assume-they-do-not-know
        key: true
        headline: Assume they do not know
        explanation: >-
          Cool emails and pointed remarks seem obvious only to you. While you wait for the message to land, the problem
          goes on and the delay becomes one more thing to explain.
        quotation: >-
          If you have not said it in words, assume that the other person does not know. Hints are perfectly legible to
          the person dropping them, who has the advantage of knowing the answer.
        example: >-
          She had made it clear by replying to his emails without a greeting. She had also once said, in a meeting, that
          it must be nice to work in sales. Martin, whom I saw that afternoon, had gathered that she was having trouble
          at home.
        action: >-
          Write down the words you have actually said to the person. If there are none, ask for ten minutes.
        question: >-
          You have dropped hints about a problem for months. What should you assume?
        situations:
          [
            avoiding-conversation,
            peer-friction,
            people-pleasing,
            cofounder-conflict,
            colleague-habit,
            colleague-poor-work,
          ]
      - id: raise-it-or-drop-it
        headline: Raise it or let it go
        explanation: >-
          Some irritations are worth ignoring. But if you keep telling others, or keep adding to a private list, you are
          still carrying this one, and the person deserves to hear it.
        quotation: >-
          Once you have complained about someone to two other people, you owe that person a conversation. If you decide
          to let something go, you must also give up collecting examples of it.
        example: >-
          I asked who else knew how she felt. Her team knew, she said, and her manager, and her husband, who had asked
          for one evening a week without Martin in it.
        action: >-
          Count the people you have complained to about one colleague. If it is two or more, arrange the conversation.
        question: >-
          How can you tell that an irritation with a colleague now calls for a conversation?
        situations:
          [
            avoiding-conversation,
            peer-friction,
            gossip,
            team-conflict,
            cofounder-conflict,
            colleague-habit,
            colleague-poor-work,
          ]
  - name: One Sentence
    summary: >-
      Boil the grievance down to one thing you saw and what it cost. Know what you are asking for, and find your own
      share of the problem.
    situations:
      [
        word-complaint,
        abrasive-report,
        peer-friction,
        colleague-habit,
        colleague-poor-work,
        feedback-to-boss,
        cofounder-conflict,
      ]
    relatedSituations:
      [
        underperformer,
        open-conversation,
        avoiding-conversation,
        team-conflict,
        negative-attitude,
        bypassed,
        meeting-disruption,
        bad-boss,
      ]
    ideas:
      - id: describe-what-they-did
        key: true
        headline: Describe one thing they did
        explanation: >-
          Motives can be denied, and “always” sends people hunting for the exception. Choose one recent occasion that
          you saw yourself, and say what happened and what it cost.
        quotation: >-
          Complain about what a person did, because you can never win an argument about what they meant.
        example: >-
          You gave the hotel a date without checking with me, and two of my fitters worked through the weekend to meet
          it.
        action: >-
          Write your complaint as one sentence: the occasion, what they did and what followed.
        question: >-
          How do you word a complaint so that it cannot become an argument about motives?
        situations:
          [
            word-complaint,
            abrasive-report,
            peer-friction,
            underperformer,
            cofounder-conflict,
            team-conflict,
            negative-attitude,
            colleague-habit,
            colleague-poor-work,
            feedback-to-boss,
            meeting-disruption,
            bad-boss,
          ]
      - id: know-your-request
        key: true
        headline: Know what you are asking for
        explanation: >-
          It is easy to rehearse a grievance and never get beyond the apology. A small, practical request gives the
          other person something to say yes to.
        quotation: >-
          Do not start a hard conversation until you know what you are asking for. It should be something the other
          person could do next week, even while privately thinking you are making a fuss.
        example: >-
          Leila wanted him to ring her before he named a date.
        action: >-
          Finish the sentence “Next time, I’d like you to” with something they could do next week.
        question: >-
          What must you know before you begin a hard conversation?
        situations:
          [
            word-complaint,
            open-conversation,
            avoiding-conversation,
            bypassed,
            feedback-to-boss,
            colleague-poor-work,
            bad-boss,
          ]
      - id: find-your-share
        headline: Find your own share
        explanation: >-
          You have almost certainly contributed something, if only by keeping quiet. Admitting it first makes the
          conversation fairer and takes the sting out of their reply.
        quotation: >-
          Work out your own share of the problem before the other person points it out. If you can find nothing else,
          there is always the fact that you have been pretending not to mind.
        action: >-
          Write down one way you have added to the problem, and plan to say it early.
        question: >-
          Which piece of preparation for a hard conversation concerns your own conduct?
        situations: [peer-friction, word-complaint, cofounder-conflict]
  - name: The First Thirty Seconds
    summary: >-
      Name the subject when you ask to talk, reach the point at once, and then keep quiet without taking any of it back.
    situations: [open-conversation, abrasive-report, defiant-report, colleague-habit, feedback-to-boss]
    relatedSituations:
      [
        avoiding-conversation,
        word-complaint,
        peer-friction,
        people-pleasing,
        cofounder-conflict,
        decide-to-dismiss,
        colleague-poor-work,
        meeting-disruption,
        dress-and-hygiene,
      ]
    ideas:
      - id: open-with-the-point
        key: true
        headline: Open with the point
        explanation: >-
          Skip the warm-up and name one thing you saw, what it cost and what you would like. Then ask for their side,
          and wait.
        quotation: >-
          Say the hard thing within the first thirty seconds, while you still have the nerve and they still have the
          attention.
        example: >-
          You gave the hotel a date without checking with me, and two of my fitters lost their weekend. It has happened
          before, and I’ve been getting angry. I’d like us to agree dates before the customer hears them. How does it
          look from your side?
        action: >-
          Say what you saw in the first thirty seconds, then wait.
        question: >-
          How soon in a hard conversation should you say the hard thing?
        situations:
          [
            open-conversation,
            abrasive-report,
            avoiding-conversation,
            word-complaint,
            cofounder-conflict,
            defiant-report,
            decide-to-dismiss,
            colleague-habit,
            colleague-poor-work,
            feedback-to-boss,
            meeting-disruption,
            dress-and-hygiene,
          ]
      - id: name-the-subject-when-asking
        headline: Name the subject when you ask
        explanation: >-
          A mysterious invitation leaves someone to imagine the worst for days. Talk the same day, behind a closed door
          or by telephone, and keep the complaint out of writing.
        quotation: >-
          Ask for the conversation on the day you mean to have it, and name the subject when you ask. An invitation to
          have a word on Thursday, topic undisclosed, is a small act of cruelty.
        example: >-
          If you work far apart, use the telephone, since a written complaint will be read in the nastiest voice the
          reader can supply.
        action: >-
          Ask for ten minutes today, say what it is about, and find a room with a door.
        question: >-
          How should you invite someone to a difficult conversation?
        situations: [open-conversation, peer-friction, dress-and-hygiene]
      - id: leave-the-silence
        headline: Do not take it back
        explanation: >-
          The silence after your point will tempt you to say that it hardly matters. Let it last. You have had months to
          think about this and they have had seconds.
        quotation: >-
          Once you have made your point, do not apologise for having made it. Put your kindness into your tone of voice,
          and leave the facts at their actual size.
        example: >-
          There will be a silence of perhaps five seconds. You will long to fill it by saying that it is no big deal,
          that everyone is busy, and that it is probably just you. I have watched people take back a year’s grievance in
          a single breath.
        action: >-
          Rehearse your opening aloud, then practise counting to ten in silence.
        question: >-
          You have made your point and the room goes quiet. What must you resist?
        situations: [open-conversation, people-pleasing]
  - name: What Comes Back
    summary: >-
      Expect denial, tears, silence or a counter-attack. Let the first reaction pass, agree with whatever is true and
      return to your subject.
    situations: [defensive-reaction]
    relatedSituations: [receive-criticism, peer-friction, team-conflict, cofounder-conflict]
    ideas:
      - id: wait-for-the-second-reaction
        key: true
        headline: Wait for the second reaction
        explanation: >-
          Almost nobody takes criticism well at first. Meet denial by turning to next time, tears with a pause, and
          silence with a time to talk tomorrow. Keep your point standing throughout.
        quotation: >-
          Treat a person’s first reaction as a flinch, and wait for the second.
        example: >-
          If someone cries, slow down and offer a pause, but do not withdraw what you said. Ask whether they would like
          five minutes or would prefer to carry on.
        action: >-
          Decide which reaction you most fear, and prepare one calm sentence for it.
        question: >-
          Someone denies it, cries or goes silent when you raise a problem. How should you treat that?
        situations: [defensive-reaction]
      - id: agree-with-the-true-part
        headline: Agree with the true part
        explanation: >-
          A counter-attack often holds something you needed to know. Conceding it costs your own complaint nothing, and
          lets you both get on to a remedy.
        quotation: >-
          When a counter-attack contains something true, agree with the true part at once. Then return to your own
          subject, which has not gone anywhere.
        example: >-
          Leila said that three days was too slow, and that she still could not have dates promised blind.
        action: >-
          When you are next criticised in return, name the part that is fair before restating your request.
        question: >-
          You raise a problem and they attack you in return. What comes first?
        situations: [defensive-reaction, receive-criticism, peer-friction]
      - id: repeat-their-complaint
        headline: Say their complaint back
        explanation: >-
          Anger eases once a person is sure the message has arrived. Put their case in words they would accept, and only
          then give your own.
        quotation: >-
          Before you answer an angry person, repeat their complaint until they agree that you have understood it. People
          mostly get louder because they think they have not been heard.
        action: >-
          In your next heated exchange, sum up their complaint and check that you have it right before replying.
        question: >-
          What should you do before you answer an angry person?
        situations: [defensive-reaction, team-conflict, cofounder-conflict]
  - name: The Morning After
    summary: >-
      End with what each person will do differently, be ordinary with each other the next day, and mention the first
      relapse at once.
    situations: [after-conversation, team-conflict]
    relatedSituations: [peer-friction, cofounder-conflict]
    ideas:
      - id: agree-what-changes
        key: true
        headline: Agree what each of you will do
        explanation: >-
          Relief makes a vague promise to communicate better feel like enough. Settle one specific change on each side,
          and confirm it in a short note with nobody copied in.
        quotation: >-
          A hard conversation is finished when each of you can say what you will do differently.
        example: >-
          Martin could promise any date more than four weeks away without asking. For anything sooner he would ring, and
          Leila would answer within two hours. She sent him those two sentences that afternoon, with nobody copied in.
        action: >-
          Send two sentences after the conversation: what they will do and what you will do.
        question: >-
          How do you know that a hard conversation is finished?
        situations: [after-conversation, team-conflict, peer-friction, cofounder-conflict]
      - id: go-upstairs-together
        headline: If you are stuck, go up together
        explanation: >-
          When two people cannot settle a quarrel, they can still agree on how to describe it. A joint account lets
          their manager see whether conflicting targets are the real cause.
        quotation: >-
          If you cannot agree, go to the person above you together, with one description of the problem that you both
          accept. There is no disgrace in that. Quite often two sensible people are quarrelling because somebody
          upstairs has given them opposite targets.
        action: >-
          Get one description of the dispute that both sides accept, and check whether their targets conflict.
        question: >-
          Two colleagues have talked and still cannot agree. What is the next step?
        situations: [team-conflict, peer-friction]
      - id: mention-the-first-relapse
        headline: Be ordinary, and expect a relapse
        explanation: >-
          Seek them out next morning and chat about something dull, so they know you are on good terms. When the old
          habit returns, a few words that day will stop a new grievance from growing.
        quotation: >-
          Expect a relapse, and mention the first one on the day it happens.
        example: >-
          Martin lasted five weeks before he promised a bakery the moon. Leila put her head round his door and said,
          “You didn’t ring.” He said a short word and telephoned the bakery.
        action: >-
          Find the person the morning after and talk about something ordinary.
        question: >-
          After a hard conversation, the old behaviour returns once. When do you mention it?
        situations: [after-conversation]
