featured:
  item: the-long-middle
  tagline: The launch went well, and now everything is worse.

shelves:
  - id: first-year
    name: For your first year in charge
    description: The job, the weekly half hour, the first hire, and the small promises that you will be judged by.
    items: [your-first-team, better-one-to-ones, hire-for-the-work, small-promises]
  - id: way-home
    name: For the way home
    description: All narrated, and all short enough to end before your stop.
    items: [steady-under-load, the-quiet-hour, hand-it-over]
  - id: direction
    name: Setting a direction
    description: Choose what to give up, decide on time, and stay with it after the launch.
    items: [what-we-will-not-do, decide-by-friday, meetings-worth-having, the-long-middle]
  - id: conversations
    name: Better conversations
    description: What to say, how to begin, and when to stop talking and ask.
    items: [say-the-hard-thing, feedback-that-lands, one-more-question]

situationPages:
  - id: hard-conversation
    name: A hard conversation this week
    shortName: A hard conversation
    situations:
      [
        avoiding-conversation,
        word-complaint,
        open-conversation,
        defensive-reaction,
        after-conversation,
        abrasive-report,
        peer-friction,
        underperformer,
        negative-attitude,
      ]
    groups:
      - name: Before you go in
        steps:
          - { item: say-the-hard-thing, section: Everyone Knows but Martin }
          - { item: feedback-that-lands, section: From verdict to fact }
          - { item: say-the-hard-thing, section: One Sentence }
          - { item: feedback-that-lands, section: Check your own part }
      - name: In the room
        steps:
          - { item: say-the-hard-thing, section: The First Thirty Seconds }
          - { item: feedback-that-lands, section: Say it in four lines }
          - { item: say-the-hard-thing, section: What Comes Back }
          - { item: your-first-team, section: When Someone Is Falling Short }
      - name: Afterwards
        steps:
          - { item: say-the-hard-thing, section: The Morning After }
          - { item: feedback-that-lands, section: Notice the next attempt }

  - id: doing-it-all
    name: Stop doing it all yourself
    shortName: Doing it all myself
    situations:
      [
        do-it-myself,
        choose-handover,
        unclear-brief,
        authority-limits,
        micromanaging,
        task-bounces-back,
        redo-work,
        answer-queue,
        cannot-be-away,
      ]
    groups:
      - name: See what it costs
        steps:
          - { item: hand-it-over, section: The Arithmetic of Doing It Yourself }
          - { item: one-more-question, section: The Queue at Your Door }
      - name: Hand one job over
        steps:
          - { item: hand-it-over, section: Choose What Goes }
          - { item: hand-it-over, section: The Five-Line Brief }
          - { item: your-first-team, section: Say What Good Looks Like }
          - { item: better-one-to-ones, section: Hand over one decision }
      - name: Leave it with them
        steps:
          - { item: hand-it-over, section: Check Without Hovering }
          - { item: one-more-question, section: Five That Earn Their Keep }
          - { item: hand-it-over, section: When It Comes Back Wrong }
          - { item: your-first-team, section: A Team That Runs Without You }

  - id: stuck-decision
    name: A decision that will not get made
    shortName: A stuck decision
    situations:
      [
        stalled-decision,
        two-option-deadlock,
        need-more-data,
        test-plan,
        reopened-decision,
        announce-decision,
        meeting-no-decision,
      ]
    groups:
      - name: Get it moving
        steps:
          - { item: decide-by-friday, section: 'Monday: Price the Delay' }
          - { item: decide-by-friday, section: 'Tuesday: Find the Third Option' }
          - { item: what-we-will-not-do, section: Count What Is Scarce }
      - name: Choose
        steps:
          - { item: decide-by-friday, section: 'Wednesday: Buy Only the Facts You Need' }
          - { item: decide-by-friday, section: 'Thursday: Invite the Attack' }
          - { item: meetings-worth-having, section: The Meeting That Chooses }
      - name: Make it hold
        steps:
          - { item: decide-by-friday, section: 'Friday: Say It and Write It Down' }
          - { item: meetings-worth-having, section: The Last Five Minutes }
          - { item: what-we-will-not-do, section: The Very Attractive Exception }
          - { item: the-long-middle, section: 'Week Twenty-Eight: Whether to Stop' }

  - id: no-time-to-think
    name: Win back an hour to think
    shortName: No time to think
    situations:
      [
        fragmented-day,
        schedule-focus,
        procrastination,
        habit-lapse,
        too-many-meetings,
        inbox-overload,
        own-priorities,
        interrupting-team,
      ]
    groups:
      - name: Find where it goes
        steps:
          - { item: the-quiet-hour, section: Nineteen Minutes }
          - { item: meetings-worth-having, section: Inventory }
          - { item: one-more-question, section: The Queue at Your Door }
      - name: Clear the space
        steps:
          - { item: small-promises, section: A Smaller Yes }
          - { item: what-we-will-not-do, section: The List }
          - { item: steady-under-load, section: Decide What to Set Down }
      - name: Keep the hour
        steps:
          - { item: the-quiet-hour, section: Where to Put It }
          - { item: the-quiet-hour, section: The First Ten Minutes }
          - { item: the-quiet-hour, section: When It Breaks }
          - { item: the-quiet-hour, section: Other People's Hours }

  - id: newly-in-charge
    name: Your first month in charge
    shortName: Newly in charge
    situations: [new-manager, inherited-team, former-peers, passed-over-rival, managing-expert, earn-trust]
    groups:
      - name: The first week
        steps:
          - { item: your-first-team, section: The Monday After }
          - { item: your-first-team, section: Managing People Who Knew You Before }
          - { item: small-promises, section: The Wheel }
      - name: Get to know them
        steps:
          - { item: your-first-team, section: Listen Before You Fix }
          - { item: better-one-to-ones, section: Find a rhythm you can keep }
      - name: Start to lead
        steps:
          - { item: your-first-team, section: Say What Good Looks Like }
          - { item: hand-it-over, section: Choose What Goes }
          - { item: feedback-that-lands, section: Ask for your own }

  - id: running-on-empty
    name: When you are running on empty
    shortName: Running on empty
    situations: [own-burnout, stress-leaks, cannot-switch-off, team-overload, acute-crisis, post-crisis, boss-overloads]
    groups:
      - name: Today
        steps:
          - { item: steady-under-load, section: Know Your Own Signs }
          - { item: steady-under-load, section: The First Minute }
      - name: Lighten the load
        steps:
          - { item: steady-under-load, section: Decide What to Set Down }
          - { item: small-promises, section: Before It Is Due }
          - { item: small-promises, section: A Smaller Yes }
          - { item: your-first-team, section: Your Other Team }
      - name: Recover
        steps:
          - { item: steady-under-load, section: Put the Day Away }
          - { item: steady-under-load, section: When the Weight Comes Off }

  - id: hiring
    name: A hire you need to get right
    shortName: Hiring someone
    situations:
      [
        define-role,
        bad-hire,
        work-sample,
        interview-questions,
        choose-candidate,
        references,
        screen-applicants,
        offer-and-reject,
        onboarding,
        first-hire,
      ]
    groups:
      - name: Before you advertise
        steps:
          - { item: hire-for-the-work, section: The Best Interview I Ever Gave }
          - { item: hire-for-the-work, section: Watch Them Do It }
      - name: Interview and choose
        steps:
          - { item: hire-for-the-work, section: 'Same Questions, Same Order' }
          - { item: one-more-question, section: What to Do with Your Face }
          - { item: hire-for-the-work, section: Score Before You Speak }
          - { item: hire-for-the-work, section: 'Yes, No and Six Months Later' }
      - name: Their first weeks
        steps:
          - { item: your-first-team, section: Say What Good Looks Like }
          - { item: hand-it-over, section: The Five-Line Brief }
          - { item: better-one-to-ones, section: Find a rhythm you can keep }

  - id: stalled-change
    name: A change that is not taking hold
    shortName: A stalled change
    situations: [change-dip, change-resistance, change-momentum, persist-or-stop, make-change-stick, introduce-change]
    groups:
      - name: Understand the dip
        steps:
          - { item: the-long-middle, section: 'Week Seven: It Is Supposed to Be Worse' }
          - { item: the-long-middle, section: 'Week Thirteen: Go and See the Whiteboard' }
      - name: Hear the truth
        steps:
          - { item: your-first-team, section: Make It Safe to Bring Bad News }
          - { item: better-one-to-ones, section: Get beneath the update }
          - { item: meetings-worth-having, section: The Meeting That Looks Back }
      - name: See it through
        steps:
          - { item: the-long-middle, section: 'Week Twenty: You Are Bored' }
          - { item: the-long-middle, section: 'Week Twenty-Eight: Whether to Stop' }
          - { item: the-long-middle, section: 'Week Forty-Four: Take Down the Scaffolding' }
