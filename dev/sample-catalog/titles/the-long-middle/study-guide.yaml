draftedBy: ai
summary: >-
  Between the launch of a change and its success lies most of a year in which things look worse. In five letters to a
  director reorganising a lift-repair firm, a mentor explains how to get through it: forecast the dip, learn from
  resistance, outlast your own boredom, tell a failed idea from an untried one, and rebuild the everyday systems until
  the change stands without you.
sections:
  - name: 'Week Seven: It Is Supposed to Be Worse'
    summary: >-
      Results fall while people learn a new way of working. Forecast the dip, make room for the learning and count
      something that moves early.
    situations: [change-dip, introduce-change]
    relatedSituations: [persist-or-stop, change-resistance]
    ideas:
      - id: forecast-the-dip
        key: true
        headline: Tell people it will get worse first
        explanation: >-
          A change turns experts into beginners for a while. Tell your boss and your team how deep the dip will be and
          how long it should last, so that nobody mistakes it for failure.
        quotation: >-
          In any real change the costs arrive first and the benefits arrive later. If nothing had got worse, I would
          suspect that nobody had changed anything.
        example: >-
          I showed you where we will end up and left out the road. Output is down a fifth while people learn. I expect
          it to stay down until about week sixteen and to be near the old level by week twenty-six.
        action: >-
          Tell your boss and your team what will get worse, for how long, and when you will review it.
        question: >-
          Results have dropped in the first weeks of a change. What does that mean, and what do you say?
        situations: [change-dip, introduce-change, persist-or-stop]
      - id: pay-for-the-learning
        headline: Make room for the learning
        explanation: >-
          Keeping the old targets while adding a new method penalises the people who cooperate. Protect them from the
          cost, and postpone whatever else can wait.
        quotation: >-
          When you ask people to learn something, take away work equal to the time the learning needs.
        example: >-
          You are asking for the same five jobs a day, plus a new system, and their bonus still depends on the five. So
          at present you are fining them for cooperating. Guarantee the bonus at last year’s level until the summer.
          Postpone the van audit and the new uniforms.
        action: >-
          Remove or postpone one duty for everyone who is learning the new way.
        question: >-
          What must you take away when you ask people to learn a new way of working?
        situations: [introduce-change, change-dip, change-resistance]
      - id: count-an-early-sign
        headline: Count something that moves early
        explanation: >-
          The result you promised may take months to shift. Track whether people are really working in the new way, and
          show them that figure every week.
        quotation: >-
          Last, find something to count that moves sooner than the result.
        example: >-
          I suggest the share of visits made by the building’s own team. If that goes up, the rest can follow. If it
          does not, nothing else will. Put it on the wall of each depot every Monday, by hand.
        action: >-
          Choose one measure of whether the new way is being used, and post it every Monday.
        question: >-
          What should you measure while the results of a change have yet to appear?
        situations: [change-dip]
  - name: 'Week Thirteen: Go and See the Whiteboard'
    summary: >-
      A workaround shows where your design is wrong. Go and look, and find out which kind of resistance you face before
      you respond.
    situations: [change-resistance, introduce-change]
    relatedSituations: [negative-attitude, defiant-report]
    ideas:
      - id: study-the-workaround
        key: true
        headline: Go and see the workaround
        explanation: >-
          People rarely keep up a second system out of laziness. Visit, watch the work and ask what their way does that
          yours cannot. Write the answer down without defending anything.
        quotation: >-
          A workaround marks the exact spot where your design does not meet the facts.
        example: >-
          I had put scanners into a freight shed, and the night shift kept using paper. I sent memoranda for two months.
          When I finally went in at night, I found that the scanners could not be worked in gloves, and that it was four
          degrees below zero.
        action: >-
          Spend a morning beside someone who avoids the new system, and ask what their way does better.
        question: >-
          People are quietly working around your new system. What is that telling you?
        situations: [change-resistance, introduce-change]
      - id: find-the-kind-of-resistance
        headline: Find out why they resist
        explanation: >-
          They may lack the skill, have found a real flaw, stand to lose something, or be waiting for you to give up.
          These call in turn for teaching, a fix, amends and persistence.
        quotation: >-
          Find out why a person is not changing before you decide what to do about it.
        example: >-
          For nineteen years he was the man who knew where everybody was. Now the teams plan their own days. What, in
          your design, is he for? If you have no answer, do not be surprised that he has supplied his own.
        action: >-
          For one reluctant person, work out which it is: they cannot, it does not work, they lose by it or they are
          waiting.
        question: >-
          What are the four usual reasons that a person does not go along with a change?
        situations: [change-resistance, defiant-report, negative-attitude, introduce-change]
      - id: say-when-it-is-settled
        headline: Say plainly when it is settled
        explanation: >-
          Outright defiance is rare, so first rule out a missing skill, a real flaw or a loss. If someone still works
          against you after that, tell them what the job now requires and follow through.
        quotation: >-
          There is a fifth kind, who has been heard, helped and answered and still works against you. He is much rarer
          than tired managers believe. Tell him plainly that the matter is settled and that this is now the job, and act
          if he continues.
        action: >-
          List how you have heard and helped the person. If nothing is missing, tell them that the matter is settled.
        question: >-
          Someone has been heard, helped and answered, and still works against you. What now?
        situations: [defiant-report]
  - name: 'Week Twenty: You Are Bored'
    summary: >-
      You will tire of the change just as others start to believe in it. Keep turning up, remove small obstacles and
      repeat the same message with fresh evidence.
    situations: [change-momentum]
    relatedSituations: [make-change-stick, introduce-change, set-vision, change-resistance]
    ideas:
      - id: outlast-your-boredom
        key: true
        headline: Outlast your own boredom
        explanation: >-
          The change is old to you and new to everyone else, and they judge it by your diary. Shelve the next project,
          keep a short weekly review, and clear one obstacle each time.
        quotation: >-
          The leader tires of a change at about the time everyone else begins to take it seriously.
        example: >-
          Each depot gives its number and one obstacle. You pick one obstacle and remove it by the following Monday, and
          you begin the next meeting by saying whether you did.
        action: >-
          Hold a twenty-five-minute review, choose one obstacle and remove it within the week.
        question: >-
          Months into a change, you are itching to start something new. Why is that dangerous?
        situations: [change-momentum, make-change-stick]
      - id: repeat-with-new-evidence
        headline: Same message, fresh evidence
        explanation: >-
          You have said it fifty times, but each person has heard it twice. Hold the wording steady and add new stories,
          best told by the colleagues they happened to.
        quotation: >-
          Keep the message the same and change the evidence. If you reword it to entertain yourself, people will study
          the difference and conclude that the policy has shifted.
        example: >-
          Have the woman who worked it out tell it at the other depots. People believe a colleague who does their job
          before they believe any director.
        action: >-
          Find one person for whom the change has worked, and ask them to tell another team.
        question: >-
          You are tired of explaining a change. What should stay the same, and what should vary?
        situations: [change-momentum, introduce-change, set-vision, change-resistance]
  - name: 'Week Twenty-Eight: Whether to Stop'
    summary: >-
      Ignore what is already spent and look beneath the average. Stop where the idea was properly tried and failed, and
      agree the next test in advance.
    situations: [persist-or-stop]
    relatedSituations: [change-dip, late-project]
    ideas:
      - id: failed-or-untried
        key: true
        headline: Ask whether it was really tried
        explanation: >-
          An average blends the places that made the change with those that never did. Separate them. Continue where it
          works, manage where it is untried, and stop where a fair trial failed.
        quotation: >-
          Before you abandon a change, find out whether it has failed or has not been tried.
        example: >-
          You did what I asked, and you did it properly. That is how we know it does not suit this territory. The
          misjudgment was mine. From Monday you dispatch as you used to.
        action: >-
          Split your results by how fully each group adopted the change, and compare them.
        question: >-
          An initiative’s results are disappointing. What must you find out before abandoning it?
        situations: [persist-or-stop, change-dip]
      - id: ignore-what-is-spent
        headline: Leave out what is already spent
        explanation: >-
          Having come a long way is no reason to go further. Decide as if you were arriving today, with the same people
          and money free for any use.
        quotation: >-
          The only question is whether the next month of effort will buy more here than somewhere else.
        example: >-
          I have closed two projects of my own. I regret only the extra half-year I gave the second.
        action: >-
          Write down what next month’s effort would buy on this project, and what it would buy elsewhere.
        question: >-
          Why is “we have come too far to turn back” a poor argument?
        situations: [persist-or-stop, late-project]
      - id: agree-the-stopping-test
        headline: Agree the test for stopping
        explanation: >-
          Sceptics are more easily won by terms than by appeals to faith. A figure and a date, settled beforehand, keep
          both your pride and their nerves out of the decision.
        quotation: >-
          Agree on the test for stopping while you still do not know the result. It will protect the company from your
          pride, and you from his nerves.
        example: >-
          As for the finance director, he is doing his job. Do not ask him for faith. Show him the three groups and
          offer terms: five depots at 15 or better by week forty, or you will draw up the plan for reversal yourself.
        action: >-
          Offer your chief sceptic a figure and a date by which you will either succeed or stop.
        question: >-
          When should you agree the test for stopping an initiative?
        situations: [persist-or-stop]
  - name: 'Week Forty-Four: Take Down the Scaffolding'
    summary: >-
      Bring rewards, training and promotion into line, close the old route and step away. Then tell the story honestly
      for whoever leads the next change.
    situations: [make-change-stick]
    relatedSituations: [change-resistance]
    ideas:
      - id: align-the-machinery
        key: true
        headline: Find what still rewards the old way
        explanation: >-
          Bonuses, training, job advertisements and reports go on pulling people backwards long after the launch. Change
          each one, and remember that everyone will study the next promotion.
        quotation: >-
          When the pay system and the speeches disagree, people follow the pay system.
        example: >-
          The bonus, when your guarantee runs out, goes back to paying for jobs per day, which rewards a man for
          visiting the same lift three times. The training for new hires was written six years ago. The advertisement
          for supervisors asks for experience of central dispatch.
        action: >-
          List every reward, form and training step that assumes the old way, and change one.
        question: >-
          A change is working. Which quiet forces could still pull people back?
        situations: [make-change-stick]
      - id: close-the-old-road
        headline: Switch off the old way
        explanation: >-
          A fallback kept just in case becomes the habit again under pressure. Learn what people still use it for, meet
          that need, and close it on an announced date.
        quotation: >-
          As long as the old way remains available, people will return to it on the first bad day, and there is always a
          bad day.
        example: >-
          See who logged in last month and ask them what for. Provide for that. Announce a date, and on that date switch
          it off.
        action: >-
          Ask who still uses the old system and why, then announce the date it will close.
        question: >-
          Why should you not keep the old system running just in case?
        situations: [make-change-stick, change-resistance]
      - id: walk-away-to-test-it
        key: true
        headline: Step away and see if it stands
        explanation: >-
          Give the review to someone whose ordinary job it will be, and stay out of touch. If the results hold,
          celebrate, and tell the story with its setbacks left in.
        quotation: >-
          A change is complete when it survives the absence of the person who led it.
        example: >-
          Now hand over the Monday review to someone whose ordinary job it will be, and go on holiday for three weeks.
          Do not telephone.
        action: >-
          Name a permanent owner for the change and hand them the next review.
        question: >-
          How do you know that a change is complete?
        situations: [make-change-stick]
