draftedBy: ai
summary: >-
  Steadiness is a set of habits that can be practised, even with shaking knees. From one overwhelming hospital winter
  come five of them: learn the outward signs of your own strain, take a minute before giving orders, choose openly what
  will go undone, hand the day over before you go home, and look after people most carefully once the pressure has
  lifted.
sections:
  - name: Know Your Own Signs
    summary: >-
      Others notice your overload before you do. Learn what it looks like from outside, and give someone permission to
      tell you.
    situations: [stress-leaks]
    relatedSituations: [lost-temper, own-burnout]
    ideas:
      - id: learn-your-outward-sign
        key: true
        headline: Learn how your strain shows
        explanation: >-
          You can feel that you are coping while your decisions and manners slip. Look for a change that others can see,
          such as sarcasm, silence or checking work you would normally trust.
        quotation: >-
          The people around you will see that you are overloaded before you feel it yourself. Strain wears down the very
          judgement that you would use to notice it.
        example: >-
          So you need a sign that can be seen from outside. One person becomes sarcastic, and another begins checking
          work that she would normally trust. I go quiet and walk fast.
        action: >-
          Think back to your last hard stretch and write down one thing you did differently that others could see.
        question: >-
          Why can you not rely on your own feelings to tell you that you are overloaded?
        situations: [stress-leaks, own-burnout, lost-temper]
      - id: appoint-someone-to-tell-you
        headline: Ask someone to tell you
        explanation: >-
          A colleague already knows your warning sign, but will hardly mention it uninvited. Agreeing your reply in
          advance makes it safe for them to speak when you least want to hear it.
        quotation: >-
          Ask someone who knows you well what you do when you are under too much pressure. They will not need time to
          think. Then give them permission to tell you when they see it, and agree that your only reply will be thank
          you.
        example: >-
          Then a porter named Samuel stopped me in the corridor and asked whether he had offended me. I said of course
          not. He said that for six years I had wished him good morning, and that for the past nine days I had walked by
          him like a man passing a wall.
        action: >-
          Ask one trusted colleague what you do under pressure, and invite them to say when they see it.
        question: >-
          A colleague points out your sign of strain, as you asked them to. What is your only reply?
        situations: [stress-leaks, own-burnout]
  - name: The First Minute
    summary: >-
      In an emergency, breathe out before giving orders. Establish what is known, give each job to a named person and
      say when you will next speak.
    situations: [acute-crisis, lost-temper]
    relatedSituations: [stress-leaks]
    ideas:
      - id: take-one-minute
        key: true
        headline: Take a minute before you act
        explanation: >-
          Put both feet on the floor and breathe out slowly three times. You can behave steadily while feeling nothing
          of the sort, provided you have practised on smaller alarms.
        quotation: >-
          Unless someone is in immediate danger, you can afford one minute before you give an instruction. The first
          order that occurs to you is often meant chiefly to relieve your own feelings.
        example: >-
          The next time an unpleasant message arrives, put your feet on the floor and breathe out before you answer it.
        action: >-
          When the next unpleasant message arrives, plant your feet and breathe out three times before replying.
        question: >-
          A crisis breaks and nobody is in immediate danger. What do you do first?
        situations: [acute-crisis, lost-temper, stress-leaks]
      - id: give-jobs-by-name
        headline: Give each job to one person
        explanation: >-
          Ask aloud what is certain, what will worsen in ten minutes and who is dealing with it. Then send someone by
          name, and have them come back to say it is done.
        quotation: >-
          In a crisis, give each job to one named person, because a request made to the whole room belongs to nobody.
        example: >-
          We knew that six beds were wet. The electricity was the thing that would get worse. She sent one man, by name,
          to have it cut off in that bay, and told him to come back and say when it was done.
        action: >-
          Keep three questions on a card: What do we know? What will get worse? Who is dealing with it?
        question: >-
          In an emergency, how do you make sure that the urgent job gets done?
        situations: [acute-crisis]
      - id: name-the-next-update
        headline: Say when they will hear more
        explanation: >-
          You may have no reassurance to give about the outcome. A fixed time for the next word is something you can
          promise, and it lets people get on with their part.
        quotation: >-
          When you cannot tell people how things will end, tell them when they will next hear from you.
        example: >-
          Then she said that we would all meet at the desk in fifteen minutes. I saw shoulders come down all round the
          ward.
        action: >-
          End your next message about an unresolved problem with the time of the next update.
        question: >-
          What can you tell anxious people when you do not know how things will end?
        situations: [acute-crisis]
  - name: Decide What to Set Down
    summary: >-
      When there is too much work, the leader must choose what is done properly, done roughly or stopped. The same goes
      for your own habits.
    situations: [team-overload, overworking-report, own-priorities]
    relatedSituations: [boss-overloads, late-project, own-burnout]
    ideas:
      - id: choose-what-to-drop
        key: true
        headline: Choose what will go undone
        explanation: >-
          “Do your best” leaves tired people to decide alone what to fail at. Sort the work into what you will do
          properly, do roughly and stop, and put your name to the list.
        quotation: >-
          If the leader will not choose what to drop, the choice falls to the most exhausted person on the team.
        example: >-
          There were things we would do properly whatever happened, such as medicines, cleaning, and the handover
          between shifts. There were things we would do roughly, so that the monthly report went from twenty pages to
          one. And there were things we would stop until the first of March.
        action: >-
          Sort the work into properly, roughly and stopped. Sign the list and share it.
        question: >-
          There is more work than the team can do. Who should choose what is dropped, and how?
        situations: [team-overload, overworking-report, own-priorities, boss-overloads]
      - id: lower-standards-openly
        headline: Lower a standard out loud
        explanation: >-
          An announced, temporary cut frees people from guilt and from working late to hide the gap. The end date keeps
          it from becoming the new normal.
        quotation: >-
          Lower a standard openly, and say on what date it will be raised again. A standard that slips in silence tends
          to stay where it fell.
        example: >-
          There were things we would do roughly, so that the monthly report went from twenty pages to one. And there
          were things we would stop until the first of March.
        action: >-
          Name one standard you will relax, and tell the team the date on which it returns.
        question: >-
          How do you relax a standard in a busy spell without losing it for good?
        situations: [team-overload, late-project]
      - id: shrink-your-habits
        headline: Shrink your habits to fit
        explanation: >-
          Rest, meals and exercise tend to vanish just when you need them. A tiny version that survives your worst day
          does more good than a full one you have abandoned.
        quotation: >-
          In a hard season, shrink your good habits until they fit, and keep them alive at that size.
        example: >-
          I could not manage my long walk, so I got off the bus one stop early. I ate one meal a day sitting down.
          Choose a minimum that you could keep on your worst day, and treat anything more as a gift.
        action: >-
          Choose one habit that keeps you well and set a minimum you could manage on your worst day.
        question: >-
          What should happen to your good habits during a hard season?
        situations: [own-burnout]
  - name: Put the Day Away
    summary: >-
      Hand the day over in writing, agree what merits a call at night, and see a doctor if the strain does not lift.
    situations: [cannot-switch-off, own-burnout]
    relatedSituations: [inbox-overload, overworking-report]
    ideas:
      - id: hand-over-to-tomorrow
        key: true
        headline: Hand over to tomorrow’s self
        explanation: >-
          Nurses can go home because they hand over, and you can do the same on paper. Add one thing that went right, so
          that a hard stretch is remembered fairly.
        quotation: >-
          End each day by writing down what is unfinished and the first thing you will do about it. The mind goes on
          repeating whatever it is afraid you will forget.
        example: >-
          I added one line more, which was something that had gone right. On some days it was only that a woman had got
          home in time for her own birthday.
        action: >-
          Before leaving tonight, write what is unfinished, the first step on each, and one thing that went right.
        question: >-
          What can you write at the end of the day to stop work following you to bed?
        situations: [cannot-switch-off, own-burnout]
      - id: agree-what-merits-a-call
        headline: Agree what deserves a call
        explanation: >-
          You keep checking because anything might be in there. Once people know what to ring you for, you can leave the
          messages alone. Share the nights with a colleague if you can.
        quotation: >-
          Agree on what deserves a telephone call at night, and then stop checking for anything less. If they will ring
          you for a real emergency, then a silent telephone is news, and the news is good.
        example: >-
          Better still, share the nights with a colleague. I had a deputy who had been offering since Christmas, and I
          had mistaken my refusals for generosity.
        action: >-
          Tell your team which emergencies deserve a call, and leave your messages unread for one evening.
        question: >-
          Which agreement lets you stop checking messages at night?
        situations: [cannot-switch-off, inbox-overload, overworking-report]
      - id: ask-for-help
        headline: Know when to see a doctor
        explanation: >-
          Routines have their limits. Weeks without sleep, needing a drink to unwind or losing pleasure in everything
          are reasons to see a doctor, and sooner is better.
        quotation: >-
          Some loads are too heavy for any habit, and asking for help with them is part of the job.
        example: >-
          And if the sleeplessness goes on for weeks, or you find that you need a drink to come down, or nothing gives
          you pleasure any more, please see a doctor.
        action: >-
          If poor sleep or low spirits have lasted for weeks, book an appointment with your doctor.
        question: >-
          Which signs mean that strain needs a doctor as well as better habits?
        situations: [own-burnout, cannot-switch-off]
  - name: When the Weight Comes Off
    summary: >-
      People often come apart once the crisis is over. Restore work slowly, thank each person for something particular,
      and fix what could have been foreseen.
    situations: [post-crisis, recognition]
    relatedSituations: [low-morale, overworking-report, team-overload]
    ideas:
      - id: watch-the-weeks-after
        key: true
        headline: Take most care after the crisis
        explanation: >-
          Quarrels, illness and resignations tend to arrive with the calm. Book the days off first, your own included,
          and bring postponed work back a piece at a time.
        quotation: >-
          People often hold together for as long as they are needed, and come apart when it is safe. Watch your team
          most closely in the weeks after the crisis ends.
        example: >-
          The pressure eased in the first week of March. I expected rejoicing. Instead, people who had been magnificent
          for three months began quarrelling about the milk. Several fell ill, and one of our best nurses resigned on a
          perfectly quiet Tuesday.
        action: >-
          Get everyone’s days off into the calendar before you restart any postponed project.
        question: >-
          When does a team that has been through a crisis need the closest watching?
        situations: [post-crisis, low-morale, overworking-report]
      - id: thank-one-by-one
        headline: Thank people one by one
        explanation: >-
          A message to everyone cannot show that you saw what anyone did. Naming one particular act tells a person that
          their effort was noticed.
        quotation: >-
          Thank people one by one, for the particular thing that each of them did.
        example: >-
          A message to all staff tells them that you know the winter happened. What a person wants to know is that you
          saw her stay on, the night of the flood, to dry an old man’s photographs on the radiator.
        action: >-
          Thank three people separately, each for one specific thing you saw them do.
        question: >-
          After a hard stretch, what kind of thanks means the most?
        situations: [recognition, post-crisis, low-morale]
      - id: plan-for-the-next-one
        headline: Fix what you could have foreseen
        explanation: >-
          A team that copes heroically can hide a failure of planning. Once everyone has rested, ask what was
          predictable, and prepare for it while things are calm.
        quotation: >-
          Never let your people’s endurance become the reason that nothing gets fixed.
        example: >-
          An emergency that arrives every year should be in the plan. We had been astonished by winter for as long as I
          had worked there. That June we arranged the extra beds and the extra hands, and we wrote our list of what to
          set down while the windows were open and nobody was frightened.
        action: >-
          Ask the team which part of the last crunch was foreseeable, and put one remedy in the plan.
        question: >-
          Your team survived another predictable crunch. What do you owe them once they have rested?
        situations: [post-crisis, team-overload]
