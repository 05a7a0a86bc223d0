draftedBy: ai
summary: >-
  People decide whether to believe a leader on large matters by watching what happens to the small ones. Drawing on
  years of running hospital services, the author shows how to notice the promises you make in passing, make fewer and
  firmer ones, give warning when one is in danger, and build a workplace where people can rely on each other’s word
  without having to chase it.
sections:
  - name: The Wheel
    summary: >-
      A forgotten remark about a trolley wheel costs a manager the porters’ trust. Small promises are the evidence by
      which large ones are judged.
    situations: [earn-trust]
    relatedSituations: [inherited-team, low-morale, forget-commitments, broken-promise]
    ideas:
      - id: mend-something-small
        key: true
        headline: Earn trust with something small
        explanation: >-
          Your team cannot test your word on the big questions, so they go by the little ones. One minor thing mended by
          the day you named does more than a speech about values.
        quotation: >-
          People judge the promises they cannot check by the ones they can.
        example: >-
          Ask what small thing has been broken for a long time, say when it will be mended, and see that it is mended by
          then.
        action: >-
          Ask what small thing has long been broken, name a day, and have it mended by then.
        question: >-
          How does a team decide whether to believe your big promises?
        situations: [earn-trust, inherited-team, low-morale]
      - id: ask-what-you-owe
        headline: Ask what you have left undone
        explanation: >-
          What was one of sixty remarks in your day may be the only thing you ever said to that person. They remember
          it, and they may still be waiting.
        quotation: >-
          The more senior you become, the more likely it is that your passing remark is somebody else’s plan.
        example: >-
          And if you have been in charge for years, there is a harder question, which is best asked of one person at a
          time and with a pencil in your hand: “Is there anything I told you I would do that I haven’t done?” They will
          say no, nothing, not really. Wait a little. There is generally a wheel.
        action: >-
          Ask one person, “Is there anything I told you I would do that I haven’t done?” Then wait.
        question: >-
          Why do your passing remarks matter more as you become more senior?
        situations: [forget-commitments, broken-promise, earn-trust]
  - name: On Hearing Oneself
    summary: >-
      Managers make far more promises than they notice. Write each one down, and count it finished only when the person
      has heard the result.
    situations: [forget-commitments]
    relatedSituations: [overpromising, earn-trust]
    ideas:
      - id: write-every-promise-down
        key: true
        headline: Write down every promise
        explanation: >-
          “I’ll have a look” is a promise to the person who hears it, and memory keeps only the ones you kept. A written
          list shows the true number, and soon makes you promise less.
        quotation: >-
          If the other person walks away expecting something of you, you have made a promise.
        example: >-
          Each line has a person, a thing and a day. I write it while the person is still standing there, which I feared
          would seem officious and which, it turns out, people like very much.
        action: >-
          For one week, note each undertaking as you give it: a person, a thing and a day.
        question: >-
          When does a casual remark such as “I’ll look into it” count as a promise?
        situations: [forget-commitments, overpromising]
      - id: report-the-result
        headline: Finish by telling them
        explanation: >-
          Work done out of sight earns no trust, because the person is still waiting. Go back with the outcome, even
          when it is a refusal.
        quotation: >-
          A promise is finished when the person you made it to has heard the result.
        example: >-
          “I asked, and the answer was no, and this is the reason” is a promise perfectly kept.
        action: >-
          Find one thing you did or asked about on someone’s behalf, and tell them how it ended.
        question: >-
          At what point can you cross a promise off your list?
        situations: [forget-commitments, earn-trust]
  - name: A Smaller Yes
    summary: >-
      Unreliable people are often kind ones who hate to refuse. Three answers are enough: yes with a date, a smaller
      yes, or a prompt no.
    situations: [overpromising, people-pleasing]
    relatedSituations: [will-miss-date, secrets, not-ready-for-promotion, scope-creep, boss-overloads]
    ideas:
      - id: quote-for-an-ordinary-week
        headline: Give a date that survives a bad day
        explanation: >-
          “Soon” means Friday to you and Tuesday to them. Name a day, and leave room for the interruptions that every
          real week contains.
        quotation: >-
          Give the date you can keep in an ordinary week with its ordinary emergency. Most of us quote for a week in
          which nothing goes wrong, though we have never lived through one.
        example: >-
          She never said “soon” or “as quickly as I can,” and she once told me why: the speaker means Friday and the
          listener hears Tuesday, so that for three days you are late without knowing it. The time she named was the one
          she could meet on a bad day.
        action: >-
          Replace every “soon” this week with a date you could meet even if something went wrong.
        question: >-
          What kind of week should you have in mind when you promise a date?
        situations: [overpromising, will-miss-date, boss-overloads]
      - id: promise-your-own-actions
        key: true
        headline: Promise only your own actions
        explanation: >-
          You cannot guarantee what a committee or a boss will decide. You can say what you will do and when you will
          report back. Hold to this most firmly when people are frightened.
        quotation: >-
          Promise your own actions, and never another person’s decision.
        example: >-
          When a technician asked her for a higher grade, she did not say that she would sort it out, for the grading
          belonged to a committee. She said, “I will put your case to them on the ninth, I will recommend it, and I will
          tell you what they said on the tenth.”
        action: >-
          Reword one hopeful assurance as steps within your own power, each with a date.
        question: >-
          Someone asks for a thing that others must approve. What can you honestly promise?
        situations: [overpromising, secrets, not-ready-for-promotion]
      - id: say-no-promptly
        key: true
        headline: Say no while it is still useful
        explanation: >-
          Agreeing to spare someone’s feelings only postpones their disappointment. A clear refusal today leaves them
          time to get help elsewhere.
        quotation: >-
          The unreliable colleagues I have known were mostly very kind. They could not bear the look on a face at the
          moment of refusal, and so they arranged for the disappointment to take place later, when they would not be
          there to see it.
        example: >-
          “I shan’t be doing that this year. I would rather tell you than have you wait.”
        action: >-
          Find one request you have no real plan to meet, and tell the person plainly today.
        question: >-
          Why is a prompt no kinder than a yes you will not keep?
        situations: [people-pleasing, overpromising, scope-creep]
  - name: Before It Is Due
    summary: >-
      Warn people as soon as a promise is at risk, offer what you can, and choose the new date with care. Notice whom
      you tend to let down.
    situations: [will-miss-date, broken-promise, late-project]
    relatedSituations: [favouritism, own-mistake]
    ideas:
      - id: warn-as-soon-as-you-know
        key: true
        headline: Warn them as soon as you know
        explanation: >-
          Each silent day removes one of their options. Say what you promised, that you will miss it, what that costs
          them and what you can offer. Name a new date that you are sure of.
        quotation: >-
          Tell people that a promise is in danger as soon as you know it yourself. On Monday it is a piece of
          information, and she can use it. On Wednesday night it is only an apology.
        example: >-
          I told you that you would have the staffing figures on Wednesday, and you will not. I know you need them for
          the board paper. I can give you the three largest wards on Wednesday, or all of it on Monday. Which is more
          use?
        action: >-
          Tell the person waiting on your shakiest deadline today, and offer them two realistic choices.
        question: >-
          You realise on Monday that you will miss Wednesday’s deadline. What do you say, and when?
        situations: [will-miss-date, late-project]
      - id: notice-whom-you-disappoint
        headline: Notice whom you let down
        explanation: >-
          When commitments collide, it is easiest to break the one made to the person least able to complain. Each
          postponement has a good reason, and they still see the pattern.
        quotation: >-
          Your character as a leader shows most plainly in the promises you keep to people who cannot make you keep them.
        example: >-
          When I went back through a year of notebooks I found that I had not once been late for the chief executive,
          and that I had moved my monthly hour with the laundry supervisor seven times.
        action: >-
          Look through three months of your calendar for the person you have moved most, and keep their next slot.
        question: >-
          Which promises reveal the most about a leader’s character?
        situations: [broken-promise, favouritism]
      - id: name-the-old-failure
        headline: Go and name the old failure
        explanation: >-
          They have not forgotten, so your silence spares only you. Say what you promised, admit that you did not do it,
          apologise, and ask whether it is still wanted.
        quotation: >-
          As for the old failure, the one so long overdue that you study your papers whenever its owner passes: go and
          name it.
        example: >-
          “Last March I said I would look into your training, and I did nothing. I am sorry. Do you still want it?”
        action: >-
          Go to the person you have been avoiding, name the overdue promise and ask if they still want it.
        question: >-
          A promise is so overdue that you avoid its owner. How do you repair it?
        situations: [broken-promise, own-mistake]
  - name: A Place Where Things Are So
    summary: >-
      A team stops chasing when people are free to say no and kept promises are noticed. That kind of trust grows slowly.
    situations: [chasing-commitments]
    relatedSituations: [action-items, hidden-bad-news, no-authority]
    ideas:
      - id: make-no-a-safe-answer
        key: true
        headline: Make it safe to say no
        explanation: >-
          A deadline agreed under pressure tells you only who is in charge. Let people name the date and what it
          displaces, and thank the first person who says that yours is impossible.
        quotation: >-
          A yes is worth nothing from a person who was not free to say no.
        example: >-
          It is better to ask, “When could you have it done?” and then, “What would that push aside?”
        action: >-
          With your next request, ask “When could you have it done?” and “What would that push aside?”
        question: >-
          People agree to your deadlines and then miss them. How should you ask differently?
        situations: [chasing-commitments, hidden-bad-news, no-authority]
      - id: ask-on-the-day
        headline: Ask on the day, never before
        explanation: >-
          Keep a list of what has been promised to you. Asking early feels like distrust, and never asking wastes their
          effort. Asking on the agreed day shows that dates are real.
        quotation: >-
          If you do not notice whether a promise was kept, you are telling people that it did not matter.
        example: >-
          I keep the back pages of the notebook for what has been promised to me, and on the day named, never before it,
          I enquire.
        action: >-
          Note what others have promised you, and ask about each item on the day it is due.
        question: >-
          When should you follow up on something that was promised to you?
        situations: [chasing-commitments, action-items]
