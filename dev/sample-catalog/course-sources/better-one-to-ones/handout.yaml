name: Better One-to-Ones · Study guide
accentColor: '#3B3A8F'
pages:
  - heading: The first few weeks
    introduction: A study guide to the course by Imani Thornbury. Try each lesson in a real meeting.
    sections:
      - heading: 1. Find a rhythm you can keep
        slide: 01-find-a-rhythm.svg
        text: |
          Budget forty minutes a meeting, counting what you promise in it, and choose a schedule that survives a bad week. See people weekly while they’re new or stretched, and never leave more than two weeks. If you move a meeting, offer the new time in the same message.

          > Try it: book the next four weeks.
      - fields:
          - { label: Whose meeting do I move most often? What might they have concluded?, lineCount: 4 }
      - heading: 2. Share out the half hour
        slide: 02-share-out-the-half-hour.svg
        text: |
          Give fifteen minutes to their list, ten to yours and five to next steps. Collect all their headings before you discuss any, and listen for the small one at the end. Keep a shared page, and report on your own actions before you ask about theirs.

          > Try it: hold your topics until halfway.
      - fields:
          - { label: Which of my usual topics could go in a team message?, lineCount: 4 }
      - heading: 3. Get beneath the update
        slide: 03-get-beneath-the-update.svg
        text: |
          Let the status report run for a few minutes, then pick one item and go down a level. Friction is whatever makes the work harder than it should be. Energy is what the work is doing to the person. Keep your questions about the job.

          > Try it: ask about something that’s going well.
      - fields:
          - {
              label: Who keeps getting a task because they’re good at it? Have I asked whether they like it?,
              lineCount: 4,
            }
  - heading: Going further
    introduction: The last three lessons work best once the meetings have a few weeks behind them.
    sections:
      - heading: 4. When everything is fine
        slide: 04-when-everything-is-fine.svg
        text: |
          Ask for a number out of ten. Look down the scale to learn what to protect, then up by one step to learn what to change. If numbers don’t suit them, send a question ahead or take a walk. When fine is true, finish early and turn up next time.

          > Try it: use the scale with your quietest colleague.
      - fields:
          - { label: What have I decided about someone and never told them?, lineCount: 4 }
      - heading: 5. Hand over one decision
        slide: 05-hand-over-one-decision.svg
        text: |
          Take a question that keeps coming to you. Decide five cases separately, then compare, and spend your time where you differ. At four matches out of five, hand it over and say exactly when you still want to be asked.

          > Try it: look through a month of notes for repeats.
      - fields:
          - { label: Which decisions waited for me the last time I was away?, lineCount: 4 }
      - heading: 6. Talk about next year
        slide: 06-talk-about-next-year.svg
        text: |
          Once a quarter, away from any review, ask which days they’d happily have again. Find one ninety-day assignment where what they want to learn meets what the team needs. Give it a result, a date, some time and someone to learn from.

          > Try it: start with the person you’d be sorriest to lose.
      - fields:
          - { label: What does the team need this quarter that someone would love to learn?, lineCount: 4 }
  - heading: Questions to keep handy
    introduction: One or two is enough for a meeting. Tick the ones that get you a real answer.
    sections:
      - heading: To find friction
        checklist:
          - What are you waiting for, and from whom?
          - What did you have to do twice this week?
          - What have you stopped bothering to report?
          - Where am I the hold-up?
      - heading: To check on energy
        checklist:
          - When did the time go quickly?
          - Which job keeps sliding to tomorrow?
          - Could you keep up this pace for another three months?
          - What did you do well that nobody saw?
      - heading: For someone new
        checklist:
          - What’s different from the job we described?
          - What do we do that still seems strange?
          - Who do you ask when you don’t want to ask me?
      - heading: For someone experienced
        checklist:
          - What do you still bring to me only because the process says so?
          - What can you see coming that I can’t?
          - When did you last have to learn something here?
      - heading: After a hard week
        checklist:
          - What can I take off your list until Friday?
          - Do you want to go over it, or leave it for now?
      - fields:
          - { label: Questions of my own that have worked, lineCount: 5 }
  - heading: When it isn’t working
    introduction: Five common troubles, and a way to tell whether your meetings are getting better.
    sections:
      - heading: They keep cancelling
        text: People protect meetings that help them. Say, “We’ve missed three, so I don’t think I’ve made these useful yet. What would be worth half an hour to you?” Change the time or the length before you give up the rhythm.
      - heading: It’s the same complaint every time
        text: Point out the repeat, kindly. Then choose together among three options. They act, you act, or you both accept that it won’t change and stop spending the meeting on it.
      - heading: It’s all about a colleague
        text: Listen once, without giving a verdict on someone who isn’t there. For ordinary friction, help them plan a direct conversation. If it’s bullying, harassment or safety, tell them that you need to act, and how.
      - heading: You leave with all the actions
        text: For each one, ask whether it needs your authority or only your encouragement. Keep the first kind. For the second, offer to look over their draft.
      - heading: They tell you something personal
        text: Drop the agenda and put down the pen. Ask what would help at work, and agree who else may know. Point them to qualified support, and ask again next time so that they don’t have to raise it twice.
      - heading: Count what changed
        text: Look at your last ten booked one-to-ones. Count again in three months.
        table:
          columnLabels: ['Out of ten, how many…', Today, In 3 months]
          columnWidths: 1fr 84px 84px
          rowLabels:
            - took place in the week they were booked?
            - began with the other person’s topic?
            - told me something that wasn’t on the task board?
            - ended with an action of mine that I then completed?
            - touched on something they want to learn?
      - fields:
          - { label: The one thing I’ll do differently in my next meeting, lineCount: 2 }
