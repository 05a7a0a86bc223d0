draftedBy: ai
summary: >-
  Doing it yourself is quicker on any one day and ruinous over a year. Through the story of a single weekly report, this
  book shows how to delegate so that the work stays delegated: choose a whole job and a person who is nearly ready,
  brief them in five lines, agree the checks in advance, and correct only what is actually wrong when it comes back.
sections:
  - name: The Arithmetic of Doing It Yourself
    summary: >-
      Keeping a task looks efficient until you count a year of it. It also keeps from your team the work they could
      learn from.
    situations: [do-it-myself]
    relatedSituations: [cannot-be-away, choose-handover]
    ideas:
      - id: count-a-year-of-it
        key: true
        headline: Count the cost over a year
        explanation: >-
          Teaching always loses against doing the job once, so you keep choosing to do it. Count the weeks until a
          handover repays its hours. If that is under three months, begin now.
        quotation: >-
          Compare the cost of teaching a task with the cost of doing it for a year. Divide the teaching time by the time
          the task takes each week, and you have the number of weeks until the handover pays for itself.
        example: >-
          Teaching the report would have taken three hours, and checking the first four attempts another three. Six
          hours against ninety minutes is an easy choice, and I made it about a hundred times. That comes to a hundred
          and fifty hours, spent in order to save six.
        action: >-
          Pick one weekly task and divide the hours needed to teach it by the hours it takes you each week.
        question: >-
          It feels quicker to do a task yourself. Which sum shows whether that is true?
        situations: [do-it-myself, cannot-be-away]
      - id: your-chore-is-their-chance
        headline: Your chore may be their chance
        explanation: >-
          Work that has gone stale for you can show someone else how the business runs. Holding on to it may feel
          considerate while it leaves good people with nothing new to learn.
        quotation: >-
          A task that bores you may be the most interesting thing someone on your team does this month.
        example: >-
          There was a second cost, which I learned about in an exit interview. A good agent told me she was leaving
          because she had never been shown how the money side of support worked. It had all been in that report.
        action: >-
          Name three of your routine tasks to the team and ask who would like to learn one.
        question: >-
          Apart from your own time, what does it cost to keep a task that bores you?
        situations: [do-it-myself, choose-handover]
  - name: Choose What Goes
    summary: >-
      List last week’s work, keep what only a manager should do, and give one whole, recurring job to someone who is
      nearly ready for it.
    situations: [choose-handover]
    relatedSituations: [do-it-myself, develop-people, key-person, hands-on-balance]
    ideas:
      - id: hand-over-a-whole-job
        key: true
        headline: Hand over a whole job
        explanation: >-
          Choose work that recurs at least monthly, where mistakes can be mended and the result is seen outside the
          team. Keep pay, poor performance, confidences and your own bad news.
        quotation: >-
          If you give away the data entry and keep the presentation, people will notice that the work moved and the
          credit stayed where it was. Hand over a whole job, including the part where someone says thank you.
        action: >-
          Go through last week’s calendar and choose one recurring, repairable, visible task to give away whole.
        question: >-
          Which three tests make a task a good one to delegate?
        situations: [choose-handover, do-it-myself, hands-on-balance]
      - id: choose-the-nearly-ready
        headline: Choose someone nearly ready
        explanation: >-
          Your most reliable person is probably full already. Pick someone the task will stretch, and agree what they
          will stop doing so that they have the time to learn it.
        quotation: >-
          Your mind will go to whoever is most reliable, and that person is already carrying your last three ideas. Give
          the task to the person who is nearly ready for it.
        example: >-
          I chose Daniel, who was careful with customers and nervous of spreadsheets, and who had told me he wanted to
          lead a team one day.
        action: >-
          Name the person who would grow most from one of your tasks, and agree what leaves their week to make room.
        question: >-
          Who should get a task you are delegating, if your most reliable person is the obvious choice?
        situations: [choose-handover, develop-people, key-person]
  - name: The Five-Line Brief
    summary: >-
      A good handover states the purpose, the result, the date, the limits and the first check. It says plainly who
      decides what.
    situations: [unclear-brief, authority-limits]
    relatedSituations: [redo-work, outsourced-work, no-initiative, micromanaging]
    ideas:
      - id: brief-in-five-lines
        key: true
        headline: Brief it in five lines
        explanation: >-
          What you know best is what you forget to say. Writing it down, starting with who uses the work and why, lets
          the new owner handle cases that your instructions missed.
        quotation: >-
          Now I write five lines before I hand over anything: the purpose, the finished result, the date, the limits,
          and the first check.
        example: >-
          Finance uses this report to decide how much cash to hold back for refunds. Finished means one page, with the
          total and the three biggest causes. It is due by noon each Friday.
        action: >-
          Write five lines for your next handover: purpose, finished result, date, limits and first check.
        question: >-
          Which five things belong in the brief when you hand over a task?
        situations: [unclear-brief, redo-work, outsourced-work]
      - id: say-who-decides
        headline: Say how much they may decide
        explanation: >-
          Choose one of three settings and say it aloud: ask first, tell me after, or all yours. Give an amount where
          you can, so that nobody has to guess what you would think sensible.
        quotation: >-
          Set the level of authority for each task, because the same person can be an expert at one thing and a beginner
          at the next.
        example: >-
          A limit of two hundred dollars is far easier to work with than an instruction to be sensible.
        action: >-
          For each task you have delegated, tell its owner whether it is “ask first”, “tell me after” or “all yours”.
        question: >-
          What are the three levels of authority you can give with a delegated task?
        situations: [authority-limits, no-initiative, micromanaging]
      - id: ask-for-the-first-step
        headline: Ask what they will do first
        explanation: >-
          A nod tells you nothing about what was understood. Their opening move does. If it surprises you, ask the
          reason before correcting it, because it may be better than yours.
        quotation: >-
          End a handover by asking what the person will do first. Everyone says yes when asked whether a brief makes
          sense, but a wrong first step shows you the misunderstanding while it is still free to fix.
        action: >-
          Close your next handover with “What will you do first?” and listen to the whole answer.
        question: >-
          Which closing question reveals whether a brief has been understood?
        situations: [unclear-brief]
  - name: Check Without Hovering
    summary: >-
      Book the checks when you hand over, look early, and stay away in between. When problems come back, leave the next
      step with the owner.
    situations: [micromanaging, task-bounces-back]
    relatedSituations: [outsourced-work, remote-team, no-initiative]
    ideas:
      - id: agree-checks-in-advance
        key: true
        headline: Book the checks in advance
        explanation: >-
          Look once when about a fifth is done, while changing course is still painless. Between checks, stay out of the
          file and save whatever worries you for the next review.
        quotation: >-
          Agree the check-ins at the moment you hand over the work. A review that was booked in advance feels like
          support, while the same questions asked unexpectedly on a Tuesday feel like suspicion.
        example: >-
          Put the first check early, when about a fifth of the work is done. At that point there is enough to show the
          direction and too little for anyone to be attached to it. Ask for something rough, and mean it.
        action: >-
          Book an early check on one delegated task, and keep out of the file until then.
        question: >-
          How do you keep an eye on delegated work without hovering?
        situations: [micromanaging, outsourced-work, remote-team]
      - id: leave-the-next-step-with-them
        key: true
        headline: Leave the next step with them
        explanation: >-
          “Leave it with me” makes you the owner again. Help them think, let them carry the problem out of the room, and
          pass on any questions that others still send to you.
        quotation: >-
          When someone brings you a problem with delegated work, make sure they leave with the next step. Ask what they
          have tried, and what they would do if you were away.
        example: >-
          Daniel said he would compare ten orders by hand, and by lunchtime he had found that the warehouse counted
          exchanges as returns.
        action: >-
          When a delegated problem comes back, ask what they have tried and let them name the next step.
        question: >-
          Someone brings you a snag in work you delegated. How should the conversation end?
        situations: [task-bounces-back, no-initiative]
  - name: When It Comes Back Wrong
    summary: >-
      Separate real errors from differences of style, and send errors back to their owner. Answer for the result
      yourself, and stop checking once the work is sound.
    situations: [redo-work]
    relatedSituations: [micromanaging, careless-work, report-mistake, unclear-brief, train-junior, write-feedback]
    ideas:
      - id: correct-only-what-is-wrong
        key: true
        headline: Correct only what is wrong
        explanation: >-
          Wrong means it would mislead, break a promise or cost money. The rest is their way of doing it, and correcting
          that teaches them to wait for your opinion.
        quotation: >-
          Correct what is wrong, and leave alone what is only different.
        example: >-
          Of my fourteen notes on Daniel’s second report, two survived that sorting. The other twelve would have taught
          him to write like me, and to wait for my opinion before forming his own.
        action: >-
          Sort your notes on one piece of work into wrong and different, and pass on only the first kind.
        question: >-
          Delegated work comes back, not done your way. What do you correct?
        situations: [redo-work, micromanaging, write-feedback]
      - id: send-it-back
        headline: Send it back to its owner
        explanation: >-
          A quiet fix at midnight teaches nothing. Describe the gap, admit anything your brief left out, and allow time
          to put it right. If an error gets past you both, answer for it yourself.
        quotation: >-
          Never repair delegated work in secret. The owner either finds out and stops trying, or never finds out and
          repeats the mistake.
        example: >-
          The total includes cancelled orders, so it is about four thousand too high. My brief didn’t mention those, and
          it should have. Can you correct it by eleven, and add a check so that it gets caught next time?
        action: >-
          Return the next faulty piece of work with the gap described and a time for the corrected version.
        question: >-
          You find an error in delegated work and could quietly fix it. What should you do?
        situations: [redo-work, careless-work, report-mistake, unclear-brief, train-junior, write-feedback]
      - id: know-when-checking-ends
        headline: Know when the checking ends
        explanation: >-
          Supervision needs a finish. Three good results earn freedom from review. Three repeats of a serious, clearly
          corrected error mean taking the task back openly and saying why.
        quotation: >-
          After three good results in a row, cancel the review and tell the person why.
        example: >-
          I stopped reading Daniel’s drafts in the seventh week. In the fifth month he noticed that a third of our
          refunds came from one misleading size chart, and he got it rewritten.
        action: >-
          Find one review you still hold over work that is reliably good. Cancel it, and say why.
        question: >-
          When should you stop reviewing a task that you delegated?
        situations: [micromanaging]
