seasonNames:
  feedback: Season of Candour
  focus: Season of Focus
  decisions: Season of Judgement
  delegation: Season of Letting Go
  resilience: Season of Steadiness
  coaching: Season of Growing Others
  strategy: Season of Direction
  trust: Season of Trust

maxItemCount: 6

rules:
  - itemId: say-the-hard-thing
    goals: [feedback]
    reason: You want to say difficult things well. This gives you the opening sentence.
  - itemId: feedback-that-lands
    goals: [feedback]
    reason: Practise one feedback conversation from first note to follow-up.
  - itemId: the-quiet-hour
    goals: [focus]
    reason: You want time to think. Start by defending one hour a day.
  - itemId: meetings-worth-having
    goals: [focus]
    reason: Fewer, better meetings are where your focus time comes from.
  - itemId: decide-by-friday
    goals: [decisions]
    reason: You want to decide sooner. This puts a date on it.
  - itemId: hire-for-the-work
    goals: [decisions]
    roles: [manager, director, founder]
    reason: Hiring is the decision you live with longest.
  - itemId: hand-it-over
    goals: [delegation]
    reason: You want others to own the work. It starts with how you hand it over.
  - itemId: one-more-question
    goals: [delegation]
    reason: Asking instead of answering keeps delegated work from coming back.
  - itemId: steady-under-load
    goals: [resilience]
    reason: You want to keep your head under pressure. Listen on the way in.
  - itemId: the-quiet-hour
    goals: [resilience]
    reason: A calmer calendar takes pressure off before it builds.
  - itemId: one-more-question
    goals: [coaching]
    reason: To grow people, hold your advice for one more question.
  - itemId: better-one-to-ones
    goals: [coaching]
    reason: Turn a weekly half hour into the place where people grow.
  - itemId: what-we-will-not-do
    goals: [strategy]
    reason: A clear direction begins with what you rule out.
  - itemId: small-promises
    goals: [trust]
    reason: Trust is built on the small things you said you would do.

  - itemId: your-first-team
    stages: [emerging]
    reason: You are early in leading, when habits set fastest.
  - itemId: hand-it-over
    stages: [developing]
    reason: At your stage, doing it all yourself stops working.
  - itemId: the-long-middle
    stages: [established]
    reason: Experienced leaders get the long, unglamorous changes.
  - itemId: steady-under-load
    stages: [executive]
    reason: At your level, your mood becomes everyone’s weather.

  - itemId: small-promises
    roles: [contributor]
    reason: Without formal authority, reliability is your influence.
  - itemId: better-one-to-ones
    roles: [manager]
    reason: As a manager, your one-to-ones do most of the work.
  - itemId: hire-for-the-work
    roles: [director]
    reason: You lead managers, so how they hire shapes everything.
  - itemId: what-we-will-not-do
    roles: [founder]
    reason: You run the organization, so only you can say no for it.
