draftedBy: ai
summary: >-
  A new manager’s work is to make other people’s work go well. Following her first year in charge of former colleagues,
  the author sets out what you owe a team and how to provide it: listen before changing things, reset old friendships,
  define good work, welcome bad news, tackle poor performance early and work well with your boss, until the team can run
  without you.
sections:
  - name: The Monday After
    summary: >-
      The job has changed from doing the work to enabling it. Learn the four things you owe your team and what to say on
      the first day.
    situations: [new-manager, hands-on-balance, better-leader]
    relatedSituations: [do-it-myself, manager-or-specialist, inherited-team, low-morale]
    ideas:
      - id: measure-the-team
        key: true
        headline: Count what the team gets done
        explanation: >-
          Your old tasks are comforting because you are good at them, but people are waiting on you meanwhile. Clearing
          their obstacles yields more than your own best day, and goes on yielding.
        quotation: >-
          A manager is measured by what the team gets done, including on the days the manager is away.
        example: >-
          Six people closing forty tickets each makes two hundred and forty a day. If I could remove the obstacles that
          wasted a fifth of their time, they would gain as much as I could produce by working flat out, and they would
          go on gaining it while I was at the dentist.
        action: >-
          Give up one piece of your old job and spend the time removing something that slows the team.
        question: >-
          Once you become a manager, what is your work measured by?
        situations: [new-manager, do-it-myself, hands-on-balance]
      - id: owe-them-four-things
        headline: Know the four things you owe
        explanation: >-
          People need to know what matters, have the means to do it, know where they stand with you and be getting
          better at something. When unsure what to do, find the first of these that is missing.
        quotation: >-
          Nobody gave me a description of the work, so here is the one I give to new managers now. You owe your team
          four things.
        example: >-
          When you do not know what to do with an hour, go down that list with one person in mind and stop at the first
          statement you could not swear to.
        action: >-
          Take one person through the four things you owe them, and act on the first you could not swear to.
        question: >-
          Which four things does a manager owe each person on the team?
        situations: [new-manager, better-leader, low-morale]
      - id: expect-to-miss-the-craft
        headline: Expect to miss your old job
        explanation: >-
          Managing gives slow, faint signs of success, so feeling less capable at first is normal. Keep a little
          hands-on work if it helps, choosing pieces that nobody is waiting for.
        quotation: >-
          Expect to miss your old job. It gave you a score every evening, and this one may take three months to tell you
          whether a conversation worked. New managers often return to their old tasks because those tasks make them feel
          competent.
        example: >-
          Keep a little of the craft if it helps you understand the work, but choose pieces that nobody is waiting for.
          I settled on two hours in the queue each Wednesday, and I never took the urgent cases.
        action: >-
          Set one fixed slot for hands-on work, and take nothing urgent into it.
        question: >-
          Why do new managers drift back to their old tasks?
        situations: [manager-or-specialist, new-manager, hands-on-balance]
      - id: keep-the-first-day-simple
        headline: Keep the first day simple
        explanation: >-
          Take ten minutes to say what stays the same, what happens next and how to reach you. Then find out what only
          you can approve, and what your predecessor promised.
        quotation: >-
          Your team has one question about your appointment, which is what it will mean for them. They can wait for your
          philosophy.
        example: >-
          The schedule and the targets stay as they are for now, and any leave that was approved is still approved. Over
          the next two weeks I’d like forty-five minutes with each of you, mostly to listen.
        action: >-
          Tell the team what stays the same and what comes next, and ask your predecessor for any open promises.
        question: >-
          What does a team want to hear from a new manager on the first day?
        situations: [new-manager, inherited-team]
  - name: Listen Before You Fix
    summary: >-
      Shelve your list of changes for thirty days. Meet each person, watch the work, then report back and begin with one
      quick, useful change.
    situations: [inherited-team, new-manager]
    relatedSituations: [earn-trust, low-morale, managing-expert, retention]
    ideas:
      - id: wait-thirty-days
        key: true
        headline: Put your changes in a drawer
        explanation: >-
          Routines that look absurd often have a purpose you cannot yet see. Unless something is unsafe, unlawful or
          cruel, give yourself thirty days to learn why it is done.
        quotation: >-
          Before you abolish a routine, find out who would notice if it stopped.
        example: >-
          It turned out to be the only record of parcels that our carrier had lost, and we used it to claim back about
          three thousand dollars a month.
        action: >-
          Write and date your list of changes, then put it away for thirty days.
        question: >-
          You have taken over a team and see a pointless routine. What do you find out first?
        situations: [inherited-team, new-manager]
      - id: ask-everyone-the-same-five
        headline: Hear everyone before you promise
        explanation: >-
          Meet each person alone with the same questions, sent a day ahead: what works, what wastes time, what goes
          unseen. Ask for recent examples, and note requests without granting them yet.
        quotation: >-
          Make no promises until you have heard from everyone. It is enough to say that you have written the point down
          and will come back to it by the end of the month.
        example: >-
          Someone will describe an unfair schedule so persuasively that you promise to change it, and two days later you
          will meet the person whose childcare depends on it.
        action: >-
          Book forty-five minutes with each person and send the same five questions the day before.
        question: >-
          During your first round of conversations with a team, what should you avoid doing?
        situations: [inherited-team, low-morale, managing-expert, retention]
      - id: watch-the-work
        headline: Sit beside the work
        explanation: >-
          The worst obstacles are so familiar that nobody mentions them. An hour of watching shows where people wait,
          copy by hand or need permission.
        quotation: >-
          People leave things out of interviews because they have stopped noticing them. Ask to sit beside each person
          for an hour while they do an ordinary job, and make clear that you are there to study the obstacles.
        example: >-
          None of my six mentioned refund approvals. Yet every one of them, while I watched, set a customer aside to
          wait for a manager’s signature on a sum of twenty or thirty dollars. They thought of it as part of the job,
          like the stairs.
        action: >-
          Sit with one person for an hour and count each wait, manual copy and request for permission.
        question: >-
          How do you find the obstacles that your team no longer notices?
        situations: [inherited-team, low-morale]
      - id: report-back
        headline: Report back, then fix one thing
        explanation: >-
          Say what you heard, what will change and what you are leaving alone. Make the first change a quick one that
          helps the team, so people see that talking to you is worthwhile.
        quotation: >-
          Listening creates an obligation. If people tell you what is wrong and hear nothing more, they will conclude
          that the meeting was a ceremony.
        example: >-
          Three things came up again and again: waiting for approvals, the weekend schedule, and hearing about product
          changes too late. From today, you can refund up to fifty dollars without asking me.
        action: >-
          Tell the team the three themes you heard, and one change you will finish within two weeks.
        question: >-
          You have listened to everyone on the team. What do you owe them next?
        situations: [earn-trust, low-morale, inherited-team, retention]
  - name: Managing People Who Knew You Before
    summary: >-
      Promotion changes old relationships, and it falls to you to say so. The friend, the disappointed rival and the
      expert each need a private conversation.
    situations: [former-peers, passed-over-rival, managing-expert, favouritism]
    relatedSituations: [family-at-work, defiant-report, not-ready-for-promotion, new-manager]
    ideas:
      - id: name-the-change
        key: true
        headline: Say that things have changed
        explanation: >-
          You now have a say in your friends’ pay and hours, and even your musings sound like orders. Talk about it
          early, and make clear when you are only thinking aloud.
        quotation: >-
          The person with more power should be the one to mention that the relationship has changed.
        example: >-
          I want to stay friends, and some things will have to be different. There will be things I know and can’t tell
          you, and I can’t talk about the others with you any more. When you get something good here, I want everyone to
          be sure you earned it.
        action: >-
          Tell your closest friend on the team what will have to be different, and what will stay the same.
        question: >-
          You now manage former peers. Who should mention that the relationship has changed?
        situations: [former-peers, family-at-work, new-manager]
      - id: test-your-favours
        headline: Test your favours for fairness
        explanation: >-
          Closeness to you can rob a good person of credit they have earned. Your casual time counts as a favour too,
          and it is probably shared less evenly than you think.
        quotation: >-
          Before you grant a favour, ask whether you would grant it to the person on the team you like least.
        example: >-
          For two weeks, make a mark beside a person’s name whenever you have a casual conversation with them. I had
          nineteen marks for Carla and one for Nadia, and I had believed that I treated them alike.
        action: >-
          For two weeks, tally your casual conversations with each person, then even them out.
        question: >-
          Which test should you apply before granting a favour to someone you like?
        situations: [favouritism, former-peers, family-at-work]
      - id: speak-to-the-rival
        headline: Talk to the one who wanted the job
        explanation: >-
          Acknowledge the disappointment without apologising or justifying the choice, and offer help towards the next
          opening. Allow a month for hurt feelings, but address obstruction at once.
        quotation: >-
          Speak to a disappointed rival in your first week, and do not ask them to be pleased.
        example: >-
          I know you went for this job, and I imagine it’s been a rotten few weeks. You don’t have to talk to me about
          that. If you still want to lead a team, I’d like to help you be the obvious choice next time. Have a think,
          and tell me on Friday whether that would be useful.
        action: >-
          Speak privately to the person who was passed over, and offer to help them be the obvious choice next time.
        question: >-
          What do you say to a report who applied for the job you got?
        situations: [passed-over-rival, defiant-report, not-ready-for-promotion]
      - id: be-useful-to-the-expert
        headline: Be useful to the expert
        explanation: >-
          Keeping your distance from someone who knows more looks like indifference. Notice their work, clear their path
          and consult them first, while being clear that you will sometimes decide otherwise.
        quotation: >-
          You can be useful to an expert without being able to do the expert’s job. You can get a decision from another
          department, protect an afternoon, or make sure the right person hears about a success.
        example: >-
          Walter could live with being overruled, as it turned out, provided that he was never surprised in public.
        action: >-
          Tell your most experienced colleague what you rely on them for, and ask what you could clear out of their way.
        question: >-
          How do you manage someone who knows the work far better than you do?
        situations: [managing-expert]
  - name: Say What Good Looks Like
    summary: >-
      Give the team one goal that settles trade-offs, teach standards through real examples, balance your measures and
      say your unwritten rules aloud.
    situations: [unclear-expectations, metric-gaming, team-conflict, set-vision, measure-performance]
    relatedSituations:
      [
        train-junior,
        careless-work,
        onboarding,
        unclear-brief,
        company-culture,
        inherited-team,
        introduce-change,
        new-manager,
        write-feedback,
      ]
    ideas:
      - id: say-which-goal-wins
        key: true
        headline: Say which goal wins
        explanation: >-
          Left to guess, good people pick different standards and then irritate each other. Put the priority in one
          sentence that settles the conflict, and repeat it until you are tired of it.
        quotation: >-
          When two good people keep irritating each other, check whether they have been given the same goal.
        example: >-
          Ours became a single sentence: solve the whole problem in one reply, even if it takes longer, so long as
          nobody waits more than a day.
        action: >-
          Ask everyone to write the team’s most important goal on a card, and compare the answers.
        question: >-
          Two good people keep clashing over how the work should be done. What do you check first?
        situations: [unclear-expectations, team-conflict, set-vision, inherited-team, new-manager]
      - id: teach-with-examples
        headline: Teach the standard with examples
        explanation: >-
          Words such as “thorough” mean something different to everyone. Scoring real work together builds a shared eye
          for quality. Offer a piece of your own first.
        quotation: >-
          To teach a standard, put two real pieces of work side by side and ask what makes one better.
        example: >-
          Every other Thursday we spent half an hour reading three replies with the names removed. Each of us scored
          them privately from one to five, and then we compared. The first time, the same reply received a two and a
          five.
        action: >-
          Have the team privately score three unnamed pieces of work, one of them yours, and discuss the gaps.
        question: >-
          How do you teach a team what good work looks like?
        situations: [unclear-expectations, train-junior, careless-work, onboarding, introduce-change, write-feedback]
      - id: pair-every-target
        headline: Pair every target
        explanation: >-
          People will deliver whichever number you keep mentioning, sometimes at the expense of the work. A second
          measure shows the damage. When figures look odd, read the work before you judge.
        quotation: >-
          Pair every target with a second measure that would get worse if people cut corners.
        example: >-
          We paired tickets closed with the share of customers who had to write again. A sales team might pair contracts
          signed with cancellations, and a kitchen might pair serving time with plates sent back.
        action: >-
          Take the number you quote most and add one that would worsen if people cut corners.
        question: >-
          How do you stop a target from being met by cutting corners?
        situations: [metric-gaming, careless-work, measure-performance]
      - id: write-your-unwritten-rules
        headline: Write down your unwritten rules
        explanation: >-
          Annoyance is often the first sign of an expectation you never voiced. Turn those moments into a short list,
          share it, and ask for theirs in return.
        quotation: >-
          It is unfair to hold someone to a standard that exists only in your head.
        example: >-
          Tell me a deadline is in danger on the day you first suspect it. If you disagree with a plan, say so before
          the meeting ends. Nothing I send after six needs an answer before morning, and in a real emergency I will
          telephone.
        action: >-
          Write down three things you expect and have never said, and share them with the team.
        question: >-
          Someone’s way of working annoys you. What should you ask yourself first?
        situations: [unclear-expectations, unclear-brief, company-culture, inherited-team, new-manager]
  - name: Make It Safe to Bring Bad News
    summary: >-
      How you receive one mistake decides whether you hear of the next. Look for causes, admit your own errors, and be
      careful and truthful with secrets.
    situations: [hidden-bad-news, report-mistake, own-mistake, secrets]
    relatedSituations: [company-culture, careless-work, retrospective, lost-temper, gossip]
    ideas:
      - id: thank-the-messenger
        key: true
        headline: Thank them for telling you
        explanation: >-
          Everyone is watching how you take it. Thank the person, ask whether it is still happening, and stop the
          damage. How it came about can wait for another day.
        quotation: >-
          Your reaction to the first piece of bad news decides how soon you will hear the second.
        example: >-
          Thank you for telling me straight away. Is it still happening? Who is affected, and what do you need from me?
        action: >-
          Learn your first line for bad news, “Thank you for telling me straight away”, and use it this week.
        question: >-
          Someone confesses a serious mistake. What are your first words?
        situations: [hidden-bad-news, report-mistake, company-culture]
      - id: find-what-made-it-easy
        headline: Ask what made the mistake easy
        explanation: >-
          People are already about as careful as they can be. Go through the error together, step by step, and change
          whatever would catch out any tired person on a busy day.
        quotation: >-
          A review that ends with someone promising to be more careful has not found the cause.
        example: >-
          The list of all customers sat directly beneath the list of delayed customers, with almost the same name, and
          the tool never showed how many people it was about to write to. Any of us could have done it.
        action: >-
          Walk through one recent error with its owner, and change one thing that made it easy.
        question: >-
          Why is “I’ll be more careful” a poor ending to the review of a mistake?
        situations: [report-mistake, careless-work, retrospective]
      - id: admit-your-own-first
        headline: Admit your own mistakes first
        explanation: >-
          Say what you did, what it cost and what will change, without excuses or self-reproach. When you do not know
          something, say so, and say when you will.
        quotation: >-
          People will believe that mistakes can be admitted when they have seen you admit one.
        example: >-
          I approved two holidays for the same week without checking the calendar. That’s why the rest of you had such a
          miserable time, and I’m sorry. Leave now goes on the shared calendar before I say yes.
        action: >-
          Own one recent mistake to your team in three sentences: what you did, what it cost and what changes.
        question: >-
          Which three things do you say when admitting a mistake to your team?
        situations: [own-mistake, lost-temper, hidden-bad-news]
      - id: be-careful-with-secrets
        headline: Be careful with secrets
        explanation: >-
          Promise privacy only as far as you can keep it, since some things oblige you to act. Give every rumour the
          same answer, true or false, and speak well of whoever is absent.
        quotation: >-
          But you can refuse to tell people something and keep their trust, provided that you never tell them something
          false.
        example: >-
          So I gave the answer that I now give either way: I don’t comment on plans like that, real or imagined, and
          when there is something I can tell you, you will hear it the same day.
        action: >-
          Prepare one answer that you can give to any rumour, whether or not it is true.
        question: >-
          You are asked about a rumour that you cannot discuss. How do you keep the team’s trust?
        situations: [secrets, gossip]
  - name: When Someone Is Falling Short
    summary: >-
      Raise poor work early and in private, look for its cause, and agree a dated plan. Say clearly when the problem is
      over, or when the job is at risk.
    situations: [underperformer, personal-trouble, decide-to-dismiss, unmotivated-report, careless-work]
    relatedSituations: [distracted-report, avoiding-conversation, train-junior, chasing-commitments, defiant-report]
    ideas:
      - id: talk-after-three-worries
        key: true
        headline: Speak up by the third worry
        explanation: >-
          General reminders alarm the conscientious and miss the person they are meant for. Talk in private, bring two
          or three examples, and reach the subject in the first minute.
        quotation: >-
          If you have worried about someone’s work on three separate days, it is time to talk to them. Waiting feels
          like kindness, but it uses up the weeks in which they could have put things right without any fuss.
        example: >-
          I want to talk about your replies, because they’re below the standard we need. Last month a quarter of your
          customers had to write again, and the team’s figure is a tenth. I’ve brought three examples.
        action: >-
          Book a private talk with the person whose work worries you, and bring three examples.
        question: >-
          How do you know that it is time to talk to someone about their work?
        situations: [underperformer, distracted-report, careless-work, avoiding-conversation]
      - id: find-the-cause
        headline: Find the cause before you judge
        explanation: >-
          Check in order: do they know the standard, have the means, have the training, has life changed, and do they
          want the job? Attitude comes last because the others are so often the answer.
        quotation: >-
          A useful clue is whether the person has ever done the work well. If they never have, look at their training.
          If they used to, ask what changed.
        example: >-
          We had changed our billing system in May, during a week when Joy was off, and she had been too embarrassed to
          say that she did not understand the new one. Her father had also had a fall, and she was rushing through the
          last two hours of each day in order to get to him.
        action: >-
          Go through the five causes for one struggling person, starting with those that are your own doing.
        question: >-
          Someone’s work has slipped. Which causes do you check before questioning their attitude?
        situations: [unmotivated-report, underperformer, careless-work, train-junior]
      - id: adjust-the-work
        headline: Ask what would help at work
        explanation: >-
          You can change hours, workload and deadlines without knowing the whole story. Keep the standard in view, and
          involve your personnel team early if health or caring duties come into it.
        quotation: >-
          When the cause is personal, ask what would help at work, and leave the private details to them.
        example: >-
          Sympathy and standards can go in the same conversation. We moved Joy’s shift an hour earlier, and Walter gave
          her three mornings on the billing system. We agreed that she would get to one in eight within six weeks, and
          that we would read five of her replies together every Friday.
        action: >-
          Ask what would help at work, agree one adjustment and a review date, and confirm both in a note.
        question: >-
          A report’s work is suffering for personal reasons. What is your role?
        situations: [personal-trouble]
      - id: be-plain-about-the-stakes
        headline: Set a date and say what is at stake
        explanation: >-
          Put the gap, the help and the review date in writing. If they recover, tell them it is over. If real help
          fails, say that the job is at risk, involve your manager and follow the procedure.
        quotation: >-
          Nobody should learn that their job was in danger on the day they lose it.
        example: >-
          A few years later I managed a kind and punctual man who, after three months of real help, still could not do
          the work. In that position you must say the sentence you least want to say: if this has not changed by the end
          of next month, your job is at risk.
        action: >-
          Send a short note stating the gap, what each of you will do and the date of the review.
        question: >-
          Months of real help have not improved someone’s work. What must you now tell them?
        situations: [decide-to-dismiss, underperformer, chasing-commitments, defiant-report]
  - name: Your Other Team
    summary: >-
      Your team depends on your relationships with your boss and your peers. Keep your manager informed, state the price
      of extra work, and carry decisions honestly.
    situations: [managing-up, boss-overloads, carry-decision, pitch-upward, scope-creep, team-visibility]
    relatedSituations:
      [bad-boss, team-overload, peer-friction, no-authority, bypassed, late-project, will-miss-date, feedback-to-boss]
    ideas:
      - id: keep-your-boss-informed
        headline: Learn what worries your boss
        explanation: >-
          A boss who hears nothing assumes you need nothing. Find out what they have promised and what they fear, then
          send a short weekly note: progress, risks, needs and who did well.
        quotation: >-
          Your team needs you to have a good working relationship with your own manager. Start by finding out what that
          person is worried about.
        example: >-
          Repeat contacts are at eleven percent, down from thirteen. The sale starts on the ninth and we’re one person
          short, so replies may take two days that week. I need your answer on a temporary hire by Wednesday.
        action: >-
          Ask your manager what they have promised upwards, and send your first short Friday note.
        question: >-
          What are the four parts of a useful weekly note to your manager?
        situations: [managing-up, pitch-upward, bad-boss, bypassed, team-visibility, feedback-to-boss]
      - id: answer-with-the-price
        headline: Answer with the price
        explanation: >-
          Set out what the extra work would delay, offer an alternative and recommend one. Your boss may still choose
          differently, but will do so knowing the cost.
        quotation: >-
          When you are handed more than the team can do, answer with the price. A flat refusal sounds obstructive, and a
          brave yes is paid for by other people’s evenings.
        example: >-
          I learned to say that we could start live chat in October if email replies slipped to two days, or keep email
          as it was and start in January, and that I recommended January. Helen sometimes chose the other option, but
          she chose it knowing what it cost.
        action: >-
          Meet the next extra demand with two options, the cost of each and your recommendation.
        question: >-
          Your boss hands down more than the team can do. How do you reply?
        situations: [boss-overloads, team-overload, scope-creep, late-project, will-miss-date]
      - id: carry-the-decision
        headline: Carry the decision fairly
        explanation: >-
          Blaming the people upstairs tells your team to ignore the plan, and false cheer fools nobody. Give the real
          reasons, say what is still yours to shape, and let people be annoyed.
        quotation: >-
          Argue before the decision, and afterwards explain it well enough that the people who made it would recognise
          their own reasons.
        example: >-
          From November we’ll be open on Sundays. A third of cancellations happen at the weekend, when nobody can reach
          us. I raised the effect on your time off, and it was considered, and the decision is made.
        action: >-
          Write the reasons for a decision you opposed as its makers would, and name what your team can still decide.
        question: >-
          How do you announce a decision that you argued against?
        situations: [carry-decision]
      - id: know-your-peers
        headline: Get to know the managers beside you
        explanation: >-
          Trouble from another department is often an accident that one friendly conversation would end. A peer is also
          the right person to hear the doubts you should keep from your team.
        quotation: >-
          Most of what makes your team’s life difficult begins in another department, whose manager has no idea. Get to
          know the managers beside you before you need a favour from them.
        example: >-
          Our trouble with late product news, which I had raised through the proper channels without result, ended over
          a sandwich. The product manager had been sending announcements faithfully every week, to a mailing list that
          we were not on.
        action: >-
          Invite the manager whose team most affects yours to lunch, with no favour to ask.
        question: >-
          Where do many of your team’s difficulties begin, and how do you head them off?
        situations: [peer-friction, no-authority]
  - name: A Team That Runs Without You
    summary: >-
      Share the knowledge and permission that pile up in your absence, train a second person for every essential task,
      and ask how you are doing.
    situations: [cannot-be-away, key-person, develop-people, get-feedback]
    relatedSituations:
      [authority-limits, answer-queue, fast-growth, resignation, retention, no-initiative, do-it-myself]
    ideas:
      - id: turn-answers-into-rules
        key: true
        headline: Turn your answers into rules
        explanation: >-
          Most of what waits for you needs only information or a permission you would certainly give. Share both, name a
          deputy for the rest, and stand by what they decide.
        quotation: >-
          If you have given the same answer three times, turn it into a rule that other people can use.
        example: >-
          I sorted them into piles. Eleven were waiting for information that only I had. Nine were waiting for
          permission that I would certainly have given. Three really did need a manager. Whatever piles up while you are
          away is a list of the things you have not yet shared.
        action: >-
          Write down one rule you apply in your head, and tell the team to use it without asking.
        question: >-
          Decisions pile up whenever you are away. What do you do with the ones that recur?
        situations: [cannot-be-away, authority-limits, answer-queue, fast-growth, no-initiative, do-it-myself]
      - id: two-people-for-everything
        headline: Have two people for every task
        explanation: >-
          Map who could do each essential job tomorrow, unaided. Where there is one name, have a learner write the
          instructions while the expert works, then try it alone with the expert nearby.
        quotation: >-
          Draw a grid with the essential tasks down the side and the names along the top, and mark who could do each
          task tomorrow with no help. Any row with a single mark is a crisis waiting for that person to catch the flu.
        example: >-
          Have the learner write the instructions while the expert does the task, since the expert no longer sees half
          the steps. Then let the learner do it alone while the expert is still in the building. We cleared one row a
          month.
        action: >-
          Draw the grid of tasks and names, and choose a learner for one task that only one person can do.
        question: >-
          How do you find and fix the tasks that only one person can do?
        situations: [key-person, resignation]
      - id: help-them-grow-and-go
        headline: Help people grow, even out of the team
        explanation: >-
          Match the gaps in the team’s skills to what each person wants to learn. Some will move on as a result, and a
          generous send-off shows the rest that ambition is welcome.
        quotation: >-
          When a good person outgrows your team, help them go, because everyone who stays is watching how you treat
          ambition.
        example: >-
          Nadia wanted to work with data, so she took on the lost parcel claims. Two years later she left us for the
          finance department, and I was miserable for a week and wrote her the best reference I could.
        action: >-
          Offer one person a task that leads towards what they want to be doing in a year.
        question: >-
          A good person has outgrown your team. Why should you help them leave?
        situations: [develop-people, resignation, retention]
      - id: ask-what-you-are-worst-at
        headline: Ask what you are worst at
        explanation: >-
          Offer a choice that politeness cannot dodge: clear goals, the means to work, knowing where they stand, or
          growth. Ask which you provide least well, twice a year.
        quotation: >-
          People will not volunteer their opinion of you, and if you ask whether they have any feedback they will say
          that everything is fine.
        example: >-
          The first time I did this, four people out of six chose the same one. They did not know where they stood with
          me. I had thought that my approval was obvious, since I never complained.
        action: >-
          Ask each person which you are worst at: goals, support, telling them where they stand, or growth.
        question: >-
          How do you ask your team about your managing so that “fine” is no longer an answer?
        situations: [get-feedback]
