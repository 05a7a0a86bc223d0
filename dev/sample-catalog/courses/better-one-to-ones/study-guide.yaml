draftedBy: ai
summary: >-
  A regular half hour is where you hear the things that would otherwise become resignations. These six lessons show how
  to set a rhythm that survives a bad week, put the other person’s topics first, and get beneath status reports and
  “fine”. The last two use the time for growth: handing over a real decision, and finding an assignment that leads where
  the person wants to go.
sections:
  - name: Find a rhythm you can keep
    summary: >-
      The value of a one-to-one lies in its regularity. Set a schedule that survives a bad week, explain the invitation
      and rebook whenever you move it.
    situations: [run-one-to-ones]
    relatedSituations: [remote-team, retention, new-manager]
    ideas:
      - id: choose-a-rhythm-you-can-keep
        key: true
        headline: Choose a rhythm you can keep
        explanation: >-
          Pick a schedule that would survive your worst week. Allow forty minutes a person, weekly for anyone new or
          struggling, and at least fortnightly for everyone else.
        quotation: >-
          Most of its value comes from the word regular. When people know they’ll have your attention on Tuesday, they
          save up the things that are too small for a special meeting and too awkward for the corridor.
        example: >-
          Sam joined my team a month ago, so I see him weekly. Laura and Victor know their jobs, so I see them on
          alternate weeks. Anyone who is new, struggling, or taking on something big gets a weekly slot until that
          passes.
        action: >-
          Book the next four weeks of one-to-ones with each person, at a rhythm your worst week could bear.
        question: >-
          How often should you hold one-to-ones, and how do you test the schedule?
        situations: [run-one-to-ones, remote-team, retention, new-manager]
      - id: explain-the-invitation
        headline: Explain the invitation first
        explanation: >-
          A sudden private meeting with the boss sounds like trouble. Say that everyone is getting one and what it is
          for, and let them choose the time of day.
        quotation: >-
          Tell people what the invitation means before you send it. An unexplained meeting with the boss can ruin a
          whole weekend.
        example: >-
          I say, “I’m setting up a regular half hour with everyone, for whatever would help you most, and nothing is
          wrong.”
        action: >-
          Tell each person what the half hour is for before you send the invitation.
        question: >-
          What should you do before sending a first one-to-one invitation?
        situations: [run-one-to-ones]
      - id: move-it-never-drop-it
        headline: Rebook it in the same message
        explanation: >-
          Asking whether they need the meeting invites a polite no from someone who can see you are busy. A new time,
          offered at once, shows that it still matters.
        quotation: >-
          When you have to move a one-to-one, offer the new time in the same message.
        action: >-
          If you must move a one-to-one this week, put the new time in the same message.
        question: >-
          Something urgent lands on a one-to-one. How do you move it?
        situations: [run-one-to-ones]
  - name: Share out the half hour
    summary: >-
      Give fifteen minutes to their list, ten to yours and five to next steps. Keep a shared page, and report on your
      own actions first.
    situations: [run-one-to-ones]
    relatedSituations: [shallow-one-to-ones, poor-listening, forget-commitments]
    ideas:
      - id: their-topics-first
        key: true
        headline: Let their topics go first
        explanation: >-
          Collect their headings before discussing any, and ask which matters most. Watch the last item, the one
          described as small, since it is often the reason they came.
        quotation: >-
          You can get their attention any day you like, but this may be their only claim on yours. So the other person’s
          topics always go first.
        example: >-
          Laura might say that she has the holiday schedule, a printer problem, and a small thing about Victor. Then
          ask, “If we only get to one of those, which should it be?” The item that comes last, and is described as
          small, is very often the reason they came.
        action: >-
          Open your next one-to-one by listing their topics and asking, “If we only get to one, which should it be?”
        question: >-
          How should the thirty minutes of a one-to-one be shared, and who goes first?
        situations: [run-one-to-ones, shallow-one-to-ones, poor-listening]
      - id: keep-a-shared-page
        headline: Keep one shared page
        explanation: >-
          A private page lets topics gather through the week and holds what you agreed. End with three actions at most,
          and begin next time by reporting on your own.
        quotation: >-
          Keep one shared page for each person, which only the two of you can see. Either of you can add a topic during
          the week.
        example: >-
          In the last five minutes, put down who will do what, and by when. Three actions are plenty, and they shouldn’t
          all be yours. Next time, take a moment to report on your own before you ask about theirs.
        action: >-
          Create a shared page for each person and invite them to add the first topic.
        question: >-
          How do you carry topics and actions from one one-to-one to the next?
        situations: [run-one-to-ones, forget-commitments]
  - name: Get beneath the update
    summary: >-
      Beneath the status report lie friction and energy. Pick one item and ask what makes it hard and how it is
      affecting the person.
    situations: [shallow-one-to-ones, unmotivated-report, retention, low-morale]
    relatedSituations: [overworking-report]
    ideas:
      - id: go-down-a-level
        key: true
        headline: Go one level beneath the update
        explanation: >-
          Let the status report run briefly, then choose one item and ask what made it harder than it needed to be. The
          answer is often something you can fix.
        quotation: >-
          Tasks tell you about this week, friction tells you about next month, and energy tells you who will still be
          here next year.
        example: >-
          Victor once told me that the new help pages were on track. I asked, “What took longer than it should have?” He
          said that every page sat with the legal team for a week, so he was keeping nine of them going at once. That’s
          friction, and it was something I could fix with one phone call.
        action: >-
          Pick one item that is going well and ask, “What took longer than it should have?”
        question: >-
          Which two levels lie beneath the status update in a one-to-one?
        situations: [shallow-one-to-ones, retention, overworking-report]
      - id: ask-what-drains-them
        headline: Ask which part drains them
        explanation: >-
          Being good at a task is no sign of enjoying it, and success tends to bring people more of the same. Ask how
          the work is affecting them before you hand out the next piece.
        quotation: >-
          Go down one level at a time, and keep your questions about the work. People may choose to tell you about the
          rest of their lives, but they don’t owe you that.
        example: >-
          Then I asked, “Which part of this would you be glad never to do again?” I expected him to say the waiting. He
          said it was the writing, all day, by himself, and that he missed training the new starters.
        action: >-
          Ask one person, “Which part of this would you be glad never to do again?”
        question: >-
          Someone does a task very well. What might you still not know, and how do you ask?
        situations: [unmotivated-report, retention, shallow-one-to-ones, low-morale]
  - name: When everything is fine
    summary: >-
      When open questions get nothing, ask easier ones. Try a score out of ten, change the setting, and keep turning up.
    situations: [shallow-one-to-ones, unconfident-report]
    relatedSituations: [unmotivated-report]
    ideas:
      - id: ask-for-a-number
        key: true
        headline: Ask for a score out of ten
        explanation: >-
          The number matters less than the two questions it allows. Asking why it is no lower shows what to protect, and
          asking what would add one point shows what to fix.
        quotation: >-
          When an open question gets you nothing, ask one that is easier to answer.
        example: >-
          Then look up the scale, by a single step. “What would have made it a seven?” Don’t ask about ten, which would
          take a different job and a lottery win. Sam thought for a while, and said it would be nice to know whether he
          was going to pass his probation.
        action: >-
          Ask your quietest colleague to score the week out of ten, then ask what would have added one point.
        question: >-
          A report only ever says that things are fine. Which easier question can you ask?
        situations: [shallow-one-to-ones, unmotivated-report]
      - id: change-the-setting
        headline: Give quiet people another way in
        explanation: >-
          Some people need notice, or somewhere else to look. Vary the setting, and accept that fine is sometimes true.
          Turning up regularly is what earns the important conversation.
        quotation: >-
          The uneventful meetings are how a quiet person finds out that you’ll be there for the eventful one.
        example: >-
          Send one question the day before, or look at a piece of their work together. Try a walk, or a call with the
          cameras off. Many people talk more freely when nobody is looking at their face.
        action: >-
          Send one question the day before your next one-to-one, or hold it on a walk.
        question: >-
          What can you change when a quiet person has little to say in one-to-ones?
        situations: [unconfident-report, shallow-one-to-ones]
  - name: Hand over one decision
    summary: >-
      Find a question that keeps coming back, decide five cases separately and compare. When you mostly agree, hand the
      decision over with clear limits.
    situations: [authority-limits, answer-queue]
    relatedSituations: [choose-handover, unconfident-report, no-initiative, micromanaging]
    ideas:
      - id: decide-side-by-side
        key: true
        headline: Decide five cases side by side
        explanation: >-
          Each of you answers separately while yours still counts, so nothing is at risk. Comparing notes builds their
          confidence and uncovers rules that you have never said aloud.
        quotation: >-
          A question that keeps coming back is a decision that is ready for a new owner.
        example: >-
          For the next five cases, you both decide separately. They write down their answer and the reason, before they
          hear yours. Your answer is still the one that counts. Then, in the one-to-one, you put the two lists side by
          side.
        action: >-
          Choose one recurring decision and invite someone to make the next five alongside you.
        question: >-
          How can you safely test whether someone is ready to take over a decision?
        situations: [answer-queue, choose-handover, unconfident-report, no-initiative]
      - id: hand-over-with-edges
        headline: Hand it over with clear edges
        explanation: >-
          Say when the decision becomes theirs and exactly which cases should still come to you. Afterwards, ask now and
          then about the hardest one and leave the rest alone.
        quotation: >-
          When you agree on four cases out of five, and you both understand the fifth, hand the decision over.
        example: >-
          I said, “Swaps are yours from Monday, and I only want to hear if one would mean paying overtime.”
        action: >-
          Tell one person which decision is now theirs, from what date, and the one case you want to hear about.
        question: >-
          After comparing decisions with a report, when do you hand the decision over?
        situations: [authority-limits, micromanaging]
  - name: Talk about next year
    summary: >-
      Once a quarter, spend the meeting on the person’s future. Start from days they enjoyed, find one real assignment
      and be honest about what you can offer.
    situations: [develop-people, retention, not-ready-for-promotion]
    relatedSituations: [unmotivated-report, low-morale]
    ideas:
      - id: start-from-their-best-days
        key: true
        headline: Start from their best days
        explanation: >-
          Five-year plans produce invented answers. Ask which recent days they would happily have again and whose work
          makes them curious, in a meeting kept well away from any review.
        quotation: >-
          Don’t ask where they see themselves in five years. Most people have no idea, so they name your job in order to
          sound ambitious. Start from evidence.
        example: >-
          Ask, “Which two days in the last few months would you happily have again?” Then ask whose work makes them
          curious, and what they’d like to be able to do a year from now.
        action: >-
          Book a conversation about next year with the person you would be sorriest to lose.
        question: >-
          What should you ask in place of “Where do you see yourself in five years?”
        situations: [develop-people, retention, unmotivated-report, low-morale]
      - id: find-one-real-assignment
        key: true
        headline: Find one real assignment
        explanation: >-
          Look for work that the team needs and the person wants to learn. Keep it to about ninety days and ask about it
          regularly, or urgent things will crowd it out.
        quotation: >-
          A growth assignment needs a result, a date, some time to do it in, and someone to learn from.
        example: >-
          We had eight temporary staff arriving in November, so Victor took charge of their first week.
        action: >-
          Agree one ninety-day assignment with a result, a date, time to do it and someone to learn from.
        question: >-
          Which four things does a growth assignment need?
        situations: [develop-people, not-ready-for-promotion]
      - id: promise-only-experience
        headline: Be honest about promotion
        explanation: >-
          Offer what is yours to give: real work to learn from and a truthful report of how it went. If your team has
          nothing that fits, say so and introduce someone who can help.
        quotation: >-
          Be honest about what you can offer. You can promise experience and a fair account of it, but you usually can’t
          promise a promotion.
        action: >-
          Tell one ambitious person what experience you can offer, and what you cannot promise.
        question: >-
          A report hopes for promotion. What can you honestly promise?
        situations: [not-ready-for-promotion, develop-people]
