draftedBy: ai
summary: >-
  A meeting earns its hour by making something you could show to a person who was absent. After a design studio loses
  its recurring invitations and misses only six, the book describes four kinds worth keeping: those that coordinate,
  choose, make and look back. Each has its own size, length and manners, and all end with people saying aloud what they
  will do next.
sections:
  - name: Inventory
    summary: >-
      Count what each recurring meeting costs and name what it makes. Put updates in writing and invite only the people
      you could not do without.
    situations: [too-many-meetings]
    relatedSituations: [standup, poor-communication, meeting-disruption]
    ideas:
      - id: name-what-it-makes
        key: true
        headline: Name what the meeting makes
        explanation: >-
          Recurring invitations outlive their reasons. Multiply people by hours by times a year, then ask what that
          buys. The answer should be something you could show to a person who was absent.
        quotation: >-
          If you cannot name what a meeting makes, pause it for a month and see who asks.
        example: >-
          My Wednesday was twelve people, for one hour, forty-six times. That is 552 hours, or about fourteen working
          weeks. If a colleague had asked me for fourteen weeks of a designer’s time, I would have wanted to know what
          we would have at the end.
        action: >-
          List the meetings you own, write what each one makes, and pause any that leaves you stuck for an answer.
        question: >-
          How do you test whether a recurring meeting deserves its place?
        situations: [too-many-meetings]
      - id: write-updates-down
        headline: Put updates in writing
        explanation: >-
          Reading is faster than listening, and readers can skip what they know. Keep shared time for matters on which
          people need to respond to one another.
        quotation: >-
          Gather people only when what one of them says will change what the next one says.
        example: >-
          Some will turn out to make only an update. Write those down instead. People read faster than anyone can speak,
          and they can skip what they already know.
        action: >-
          Replace one update meeting with a short written note this week.
        question: >-
          When is it worth gathering people, and when will a written note do?
        situations: [too-many-meetings, standup, poor-communication]
      - id: give-the-hour-back
        headline: Give people their hour back
        explanation: >-
          A shorter guest list saves time and keeps the room attentive. An invitation is also a mark of standing, so
          release people kindly and leave the door open.
        quotation: >-
          Invite the people whose absence would make you postpone, and send everyone else the notes.
        example: >-
          I say, “I’d like to give you this hour back. You’ll have the notes by three, and you can return any week
          without asking.”
        action: >-
          Offer two people their hour back from one meeting, with the notes and a standing welcome.
        question: >-
          Who should be invited to a meeting, and how do you release the rest?
        situations: [too-many-meetings, meeting-disruption]
  - name: The Meeting That Coordinates
    summary: >-
      The morning meeting exists to find out who needs whom today. Go through the jobs, set long discussions aside and
      watch for work that has stopped moving.
    situations: [standup]
    relatedSituations: [poor-communication, late-project, hidden-bad-news, meeting-disruption]
    ideas:
      - id: walk-through-the-work
        key: true
        headline: Go through the work, job by job
        explanation: >-
          Taking turns makes people perform their busyness for the manager. Looking at the jobs together brings out the
          one thing that matters: who needs whom today.
        quotation: >-
          The repair is to go through the work instead of around the people. Put the jobs where all can see them. Start
          with the one nearest to finished, and ask, “What does this need to move today?”
        example: >-
          Sometimes the answer is, “The printer’s proof has come and I need Sunniva to check the red.” Sunniva says,
          “Ten o’clock.” That exchange is the entire purpose of the meeting, and on a good morning there are three or
          four like it.
        action: >-
          At tomorrow’s meeting, start with the job nearest to finished and ask what it needs to move today.
        question: >-
          Your daily meeting has become a round of status reports. What is the repair?
        situations: [standup, poor-communication]
      - id: save-it-for-after
        headline: Protect everyone’s time
        explanation: >-
          Begin on the minute, with no recap. When two people dive into a problem and the rest drift off, allow one
          minute, then note their names and let them carry on afterwards.
        quotation: >-
          Start at the stated minute with whoever is present, and do not recap for latecomers. Each time you wait, you
          teach the punctual to come later.
        example: >-
          And sometimes the answer opens a real problem, and two people lean in, and seven begin to look at the window.
          Allow it one minute. Then write the two names in a corner of the board under the word After.
        action: >-
          Add an “After” corner to your board and move any discussion there once it passes a minute.
        question: >-
          How do you keep latecomers and long tangents from swallowing the morning meeting?
        situations: [meeting-disruption, standup]
      - id: dot-the-stuck-jobs
        headline: Mark the work that has not moved
        explanation: >-
          Add a dot for each day that a job stands still. At three dots, ask who could sit with its owner for an hour.
          Help arrives without anyone having to confess.
        quotation: >-
          People rarely announce that they are stuck; they say “nearly there” for several days.
        example: >-
          Put a dot on any job that has not moved since yesterday. Say nothing about one dot. At three, ask who could
          sit with its owner for an hour.
        action: >-
          Put a dot on each job that has not moved since yesterday, and offer help at the third.
        question: >-
          How can a daily meeting reveal that someone is stuck when they keep saying “nearly there”?
        situations: [standup, late-project, hidden-bad-news]
  - name: The Meeting That Chooses
    summary: >-
      A decision meeting starts from one page, read in silence, and a clear statement of who chooses. Everyone writes
      their view before the senior person speaks.
    situations: [meeting-no-decision, silent-room]
    relatedSituations: [unconfident-report, meeting-disruption, stalled-decision]
    ideas:
      - id: start-from-one-page
        headline: Start with a page and a decider
        explanation: >-
          Have the choice, the options and a recommendation written the day before, and read them together in silence.
          Then say whether the room is voting or advising.
        quotation: >-
          The harm comes when people believe they are voting and discover that they were advising.
        example: >-
          Then say how the choice will be made. “I’ll listen and then I’ll choose.” Or, “This is Karim’s to choose, and
          we are here to advise him.” Or, “We’ll vote.”
        action: >-
          Open your next decision meeting with seven minutes of silent reading, then say who will choose.
        question: >-
          What must be clear at the start of a meeting that is meant to reach a decision?
        situations: [meeting-no-decision, stalled-decision]
      - id: write-first-speak-last
        key: true
        headline: Have them write, and speak last
        explanation: >-
          Once your view is known, the others tend to arrive at it. Ask everyone to write a choice and a reason, hear
          the newest colleague first, and discuss only where the cards differ.
        quotation: >-
          The most senior person in the room should give their opinion last.
        example: >-
          The first time we used cards, we were choosing whether to pitch for a hotel chain. I wanted it badly. Four of
          the five cards said no, each for a different reason.
        action: >-
          Before your next group decision, have everyone write their choice on a card. Read yours last.
        question: >-
          How do you stop a meeting from simply agreeing with the most senior person?
        situations: [silent-room, meeting-no-decision, unconfident-report, meeting-disruption]
      - id: hear-the-distant-first
        headline: Hear the people on video first
        explanation: >-
          Colleagues on a screen miss the small signals by which others get a turn. Collect everyone’s view in writing
          at the same moment, and begin with those who are far away.
        quotation: >-
          A face on the wall cannot catch your eye or draw breath to speak, so its turn has to be given.
        example: >-
          When some people are joining by video, let everyone type their card and send it on a count of three. Hear the
          distant ones first.
        action: >-
          On your next mixed call, have everyone send their view on a count of three, and hear remote colleagues first.
        question: >-
          Some people join a decision meeting by video. How do you give them an equal voice?
        situations: [silent-room]
  - name: The Meeting That Makes
    summary: >-
      Open brainstorming lets the first idea crowd out the rest. Bring a narrow question, write alone, improve each
      other’s ideas and choose three to try.
    situations: [brainstorm]
    relatedSituations: [silent-room]
    ideas:
      - id: think-alone-first
        key: true
        headline: Think alone, then improve together
        explanation: >-
          Bring a narrow question and ask for six ideas each, in silence. The original ones come after the obvious ones
          run out. Then pass them along for a neighbour to make better.
        quotation: >-
          When eight people share one conversation, seven are waiting, and the first idea spoken becomes the subject of
          all the others.
        example: >-
          Give everyone six slips of paper and ten quiet minutes. One idea to a slip. Insist on all six. The first two
          will be the ones everybody has. Around the fourth, people run out, and become a little desperate, and write
          something of their own.
        action: >-
          Open your next idea session with one narrow question, six slips each and ten quiet minutes.
        question: >-
          Why does open brainstorming produce so little, and what works better?
        situations: [brainstorm, silent-room]
      - id: choose-ideas-unsigned
        headline: Judge ideas without their authors
        explanation: >-
          Pin ideas up unsigned and let everyone mark two. Hear out any lone enthusiast, then choose three, each with a
          small trial and someone who wants to run it.
        quotation: >-
          Do not let authors present their ideas, or you will select the best presenter.
        example: >-
          Choose three. For each, find the smallest trial and a person who wants to run it. If nobody wants to, let the
          idea go, however many marks it has.
        action: >-
          Display ideas without names, choose three, and find a volunteer and a small trial for each.
        question: >-
          After an idea session, how do you pick the best ideas without favouring the best talkers?
        situations: [brainstorm]
  - name: The Meeting That Looks Back
    summary: >-
      Review good jobs as well as bad ones. Agree the events first, ask why mistakes seemed reasonable, and leave with a
      single change.
    situations: [retrospective]
    relatedSituations: [late-project, report-mistake, judge-decision]
    ideas:
      - id: agree-what-happened
        headline: Lay out the events first
        explanation: >-
          Within a week of finishing, build a dated timeline together, with events only. Seeing the whole story often
          dissolves the blame that each person had privately assigned.
        quotation: >-
          Agree on what happened before anyone says why. Each person saw a part, and has already built an explanation to
          fit that part.
        example: >-
          On one museum job, everyone had privately blamed the late nights on someone else’s slowness. On the wall we
          could all see nine days in May when nothing had happened at all. The drawings had been waiting for an approval
          that each of two people thought the other had requested.
        action: >-
          Start your next review by drawing a line on the wall and giving everyone fifteen minutes to add dated events.
        question: >-
          What should a project review settle before anyone explains what went wrong?
        situations: [retrospective, late-project]
      - id: ask-why-it-seemed-reasonable
        headline: Ask why it seemed reasonable
        explanation: >-
          A mistake usually made sense to the person making it, and the conditions remain. Ask too when people first
          felt uneasy, and what would have made it easy to speak.
        quotation: >-
          Where someone made a mistake, ask what made it seem reasonable at the time. It nearly always did. Whatever
          made it seem reasonable is still there, waiting for the next person.
        example: >-
          Next, ask everyone to mark the moment when they first felt uneasy. The marks are usually weeks ahead of the
          trouble. Ask, without sharpness, “What would have made it easy to say so then?” Put your own mark up first.
        action: >-
          At your next review, mark the moment you first felt uneasy, then invite the others to mark theirs.
        question: >-
          A review turns up someone’s mistake. Which question gets at the cause?
        situations: [retrospective, report-mistake, judge-decision]
      - id: leave-with-one-change
        key: true
        headline: Leave with one change
        explanation: >-
          Long lists of lessons go into a drawer. A single alteration to a form or routine keeps working without anyone
          remembering it. Open the next review by checking that it was made.
        quotation: >-
          Leave a review with one change, and build it into something people already use.
        example: >-
          “Communicate better about approvals” is a wish. A line on the job sheet that reads Approval requested by, on
          is a change.
        action: >-
          Turn one lesson from your last project into a line on a form or checklist that people already use.
        question: >-
          How many lessons should you take from a project review, and where should they go?
        situations: [retrospective]
  - name: The Last Five Minutes
    summary: >-
      Stop early so that owners can say their tasks aloud, send the notes at once, and give every recurring meeting an
      end date.
    situations: [action-items]
    relatedSituations: [chasing-commitments, poor-communication, meeting-no-decision, too-many-meetings, no-authority]
    ideas:
      - id: owners-say-it-aloud
        key: true
        headline: Have owners say their tasks aloud
        explanation: >-
          Stop five minutes early and let each person state what they will do and by when. Misunderstandings surface at
          once, and so do tasks that belong only to “we”.
        quotation: >-
          A task is accepted when its owner has said it aloud in their own words.
        example: >-
          Listen for we. “We should tell the printer” means that the printer will not be told. Ask, “Who is we?”
        action: >-
          Set a timer for five minutes before your next meeting ends, and ask each owner for their task and date.
        question: >-
          At the end of a meeting, how do you know that a task has really been accepted?
        situations: [action-items, chasing-commitments, no-authority]
      - id: send-notes-before-standing
        headline: Get the news to those who missed it
        explanation: >-
          Write short notes while everyone watches: what was chosen, who does what and what is still open. Send them
          before you stand up, and name someone to speak to anyone affected.
        quotation: >-
          Then ask who is affected and was not here, and who will speak to them.
        example: >-
          Karim orders it today. Sunniva tells the curator by Thursday.
        action: >-
          Write the decisions and owners while everyone watches, and send them before you leave the room.
        question: >-
          What belongs in the notes of a meeting, and when should they go out?
        situations: [action-items, poor-communication, meeting-no-decision]
      - id: give-meetings-an-end-date
        headline: Let recurring meetings expire
        explanation: >-
          Calendars refill because carrying on takes no effort. With an expiry date, a meeting continues only when
          somebody can still say what it is for.
        quotation: >-
          Give every recurring meeting an end date, no more than three months away.
        action: >-
          Add an end date, within three months, to every recurring invitation you own.
        question: >-
          Which habit stops a cleared calendar from filling with meetings again?
        situations: [too-many-meetings]
