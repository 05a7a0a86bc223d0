draftedBy: ai
summary: >-
  Some of a manager’s most valuable work cannot be done in scraps, and nobody will ever chase it. This book makes the
  case for one protected hour on four days a week. It shows how to find what really interrupts you, place the hour so
  that colleagues can live with it, sit through the restless start, recover from lapses and give your team the same
  quiet.
sections:
  - name: Nineteen Minutes
    summary: >-
      A forty-seven-hour week held no stretch longer than nineteen minutes. Record your interruptions, and notice how
      many are your own.
    situations: [fragmented-day]
    relatedSituations: [schedule-focus, procrastination, inbox-overload]
    ideas:
      - id: measure-your-longest-stretch
        key: true
        headline: Measure your longest stretch
        explanation: >-
          Long hours can hide the fact that you never stay with anything. Hard problems take a while just to gather in
          the mind, and every interruption sends you back to the start.
        quotation: >-
          Measure your week by its longest uninterrupted stretch. Some work can be done in scraps, as you can knit on a
          bus.
        example: >-
          The price list needed perhaps six hours. It meant holding our costs, our clients and three years of estimates
          in mind at once, and it took me a quarter of an hour just to gather them there. So I had begun it about thirty
          times.
        action: >-
          For three days, note the time whenever your attention moves, and find your longest unbroken stretch.
        question: >-
          Which measure of your week shows whether you have time for hard thinking?
        situations: [fragmented-day, schedule-focus]
      - id: count-your-own-interruptions
        headline: See who really interrupts you
        explanation: >-
          Many breaks in attention are your own doing, and they tend to come just as the work gets difficult. Knowing
          that changes the remedy.
        quotation: >-
          Before you ask other people to stop interrupting you, find out how often you interrupt yourself.
        example: >-
          Look also at what you were doing just before each circle. In my case it was nearly always the same thing. I
          had reached a part that I did not know how to do.
        action: >-
          Mark interruptions from others with a cross and your own with a circle. Note what came before each circle.
        question: >-
          What should you find out before asking others to stop interrupting you?
        situations: [fragmented-day, procrastination, inbox-overload]
  - name: Where to Put It
    summary: >-
      Choose one regular hour on four days a week. Unblock people beforehand, and tell them when you will answer and how
      to reach you.
    situations: [schedule-focus, inbox-overload, fragmented-day]
    relatedSituations: [habit-lapse, interrupting-team, own-priorities]
    ideas:
      - id: keep-one-regular-hour
        key: true
        headline: Keep one hour, four days a week
        explanation: >-
          An hour is short enough to defend, and almost any question can wait that long. Take it from the working day,
          give up something to make room, and sit away from your messages.
        quotation: >-
          Keep the hour at the same time every day, so that nobody has to look it up.
        example: >-
          Take the hour out of the working day, and leave your sleep and your evenings alone. This means that something
          else must go. I gave up a daily review at which I mostly nodded, and the first of my many readings of the
          inbox.
        action: >-
          Book the same hour on four days next week, and cancel something to make room.
        question: >-
          How much focused time should a manager protect, and when?
        situations: [schedule-focus, fragmented-day, habit-lapse, own-priorities]
      - id: unblock-others-first
        headline: Unblock people first
        explanation: >-
          Colleagues interrupt when they cannot start without you. A short round of questions beforehand clears the way
          for their morning and for yours.
        quotation: >-
          Unblock other people first, and your own hour will be left in peace.
        example: >-
          People arrived with the questions they had thought of overnight, and until I answered them they could not
          start. So I began walking once around the studio at nine, asking who needed anything from me. At half past, I
          sat down.
        action: >-
          Just before your quiet hour, ask who needs anything from you.
        question: >-
          What should you do just before a protected hour so that it stays undisturbed?
        situations: [schedule-focus, fragmented-day]
      - id: say-when-you-will-answer
        key: true
        headline: Say when you will answer
        explanation: >-
          You can switch messages off if people know when replies will come and how to fetch you in an emergency. Keep
          that promise as strictly as you keep the hour.
        quotation: >-
          People will wait patiently when they know how long the wait will be.
        example: >-
          From half past nine to half past ten, Monday to Thursday, I’ll be at the table by the back window with my
          messages off. I’m working on our prices. If a client is about to be let down, or you can’t go on without me,
          come and get me. Everything else I’ll answer by eleven.
        action: >-
          Tell your team when your messages will be off, when you will reply and how to reach you if it cannot wait.
        question: >-
          What do colleagues need to know before you switch off your messages?
        situations: [inbox-overload, schedule-focus, interrupting-team]
  - name: The First Ten Minutes
    summary: >-
      Choose the task the day before and write it as a question. Expect ten restless minutes, describe what you are
      stuck on and stop on time.
    situations: [procrastination, schedule-focus]
    relatedSituations: [fragmented-day, own-priorities]
    ideas:
      - id: choose-the-day-before
        key: true
        headline: Choose the task the day before
        explanation: >-
          Urgent work will get done anyway, so pick something important that has no one pressing for it. Write it as a
          question you could answer in one sitting, and lay out what you need.
        quotation: >-
          Give the hour to work that matters and that nobody is chasing. Anything with an anxious client attached will
          get done regardless.
        example: >-
          Write the task as a question that could be answered in one sitting. A card that says pricing is only a mood. A
          card that asks what our last ten logo projects really cost tells you which drawer to open.
        action: >-
          This afternoon, write tomorrow’s most important unchased task as one question on a card.
        question: >-
          What kind of work deserves your protected hour, and when do you choose it?
        situations: [own-priorities, procrastination, schedule-focus]
      - id: sit-through-the-itch
        key: true
        headline: Sit through the first ten minutes
        explanation: >-
          The urge to check something else arrives with every hard task, however practised you are. Put your phone out
          of reach, jot each urge on paper and stay where you are.
        quotation: >-
          Restlessness at the start of hard work is normal, and it passes sooner if you do not feed it.
        example: >-
          You should check whether that invoice went out. The plant needs water. Keep a sheet of paper at your elbow,
          write each suggestion on it, and stay in the chair.
        action: >-
          Start one hard task with a sheet at your elbow. Write down each distraction and stay in the chair.
        question: >-
          You sit down to hard work and at once want to do something else. What helps?
        situations: [procrastination, fragmented-day, schedule-focus]
      - id: write-what-you-are-stuck-on
        headline: Write down where you are stuck
        explanation: >-
          A difficulty put into exact words often suggests its own answer. When the hour is nearly up, note the next
          step too, so that tomorrow’s start is easier.
        quotation: >-
          When you are stuck, write a sentence that describes exactly what you are stuck on.
        example: >-
          I once wrote that I could not price a logo because I did not know how many revisions the client would ask for.
          I looked at that for a while. Then I wrote that the price could include two. It was the most profitable thing
          I did that year.
        action: >-
          Next time you stall, finish the sentence “I cannot do this because” in writing.
        question: >-
          What should you write when you get stuck in the middle of hard work?
        situations: [procrastination]
  - name: When It Breaks
    summary: >-
      Every habit lapses. Restart small, allow for bad luck, look for the one recurring cause, and offer other times
      when someone wants your hour.
    situations: [habit-lapse]
    relatedSituations: [schedule-focus, people-pleasing]
    ideas:
      - id: restart-small
        key: true
        headline: Start again with twenty minutes
        explanation: >-
          Treating missed hours as a debt makes the habit something to dread. Make the return easy, and count three days
          in four as a good month.
        quotation: >-
          After a lapse, begin again with twenty minutes on the next working day. Do not try to repay the hours you
          missed.
        example: >-
          I keep count with a pencil dot on the wall calendar. There are about sixteen possible dots in a month, and I
          call twelve a good month. Set a standard for your habits that leaves room for an ordinary amount of bad luck.
        action: >-
          Put twenty quiet minutes in your calendar for the next working day, and write off the hours you missed.
        question: >-
          Your protected hour has lapsed for three weeks. How do you begin again?
        situations: [habit-lapse]
      - id: offer-two-other-times
        headline: Offer two other times
        explanation: >-
          Most people who ask for your hour would be just as happy with another. If you must give way, move it within
          the same day first. If it keeps vanishing, look for a single cause.
        quotation: >-
          When someone asks for your protected time, offer two other times straight away. You need not explain.
        example: >-
          Once it was a single client who liked to ring at ten. I asked whether half past eleven would suit her, and she
          said it would suit her better.
        action: >-
          Answer the next request for your protected hour with two other times and no explanation.
        question: >-
          Someone asks to meet during your protected hour. What do you say?
        situations: [habit-lapse, schedule-focus, people-pleasing]
  - name: Other People's Hours
    summary: >-
      A manager is often the team’s chief interruption. Save up your questions, say when you need answers and make the
      quiet hour common to all.
    situations: [interrupting-team]
    relatedSituations: [inbox-overload]
    ideas:
      - id: save-your-questions
        key: true
        headline: Save up your questions
        explanation: >-
          Whatever the boss asks in passing is taken as urgent. Keep questions until you would be talking anyway, when
          half will have expired, and put a time on any message you do send.
        quotation: >-
          A manager’s passing question is never treated as a small interruption. People take off their headphones, put
          down what they were holding, and assume that it must be done today.
        example: >-
          Keep a page for each person, and save your questions until you would be speaking to them anyway. About half of
          mine expire on the page. When you do send a message, say when you need the answer. Without a time, everything
          from the boss is urgent.
        action: >-
          Keep a page of questions for each person, and say when you need the answer in every message.
        question: >-
          How do you stop your passing questions from breaking up your team’s day?
        situations: [interrupting-team]
      - id: share-the-quiet
        headline: Give everyone the quiet hour
        explanation: >-
          Agree a common hour without meetings or messages, and take turns covering the telephone, yourself included.
          Trust people with how they spend it.
        quotation: >-
          Quiet that is available only to senior people is paid for by junior ones.
        example: >-
          In the end we made the hour common to everyone. We held no meetings in it and sent each other no messages. One
          person took the telephone and the door, in rotation, and had their own hour after lunch. I took my turn with
          the rest.
        action: >-
          Propose one shared hour free of meetings and messages, and take the first turn on cover.
        question: >-
          How can a whole team have quiet time while someone still answers the door?
        situations: [interrupting-team, inbox-overload]
