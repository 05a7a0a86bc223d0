draftedBy: ai
summary: >-
  An enjoyable interview proves little about whether someone can do the job. This book replaces first impressions with
  evidence: describe the results you need, watch candidates do a piece of the real work, ask everyone the same
  questions, and score alone before you confer. It ends with honest offers, decent rejections and the step most managers
  skip, checking six months later whether their predictions came true.
sections:
  - name: The Best Interview I Ever Gave
    summary: >-
      A charming interview led to a poor hire. Define the job by its results, require only what you cannot quickly
      teach, and advertise it honestly.
    situations: [define-role, bad-hire, screen-applicants, hiring-process]
    relatedSituations: [first-hire, work-sample, choose-candidate, interview-questions]
    ideas:
      - id: distrust-the-easy-conversation
        headline: Distrust the easy conversation
        explanation: >-
          Rapport feels like insight, which is how likeable people end up in jobs that make them miserable. Work out
          what the days really consist of, and test for that.
        quotation: >-
          An easy conversation tells you that the candidate is like you, or is good at conversation. If the job needs
          something else, you’ll have to go and look for it on purpose.
        example: >-
          On his last day he said, without any bitterness, “I thought there’d be more talking to people.” Of course he
          did. Talking to people was the only thing I had tested.
        action: >-
          Write down what your last interview actually tested, and compare it with an ordinary day in the job.
        question: >-
          An interview felt effortless and you loved the candidate. What have you really learned?
        situations: [bad-hire, work-sample]
      - id: start-from-three-results
        key: true
        headline: Start from three results
        explanation: >-
          Describe success first, then work back to the few skills needed on day one. Leave out whatever you could teach
          in a month, along with stand-ins such as degrees and years served.
        quotation: >-
          Take a blank page, imagine the new person has been here six months and you’re delighted, and write down three
          things that are true.
        example: >-
          I could teach our products and our ticket system. I could not teach anyone, in a month, to read closely, to
          write plainly, to use judgment when the rule doesn’t fit, or to take a correction without sulking. Those four
          were the job.
        action: >-
          Write three results that would delight you after six months, and the few skills they need on day one.
        question: >-
          What should you write down before drafting a job advertisement?
        situations: [define-role, screen-applicants, first-hire, choose-candidate, hiring-process, interview-questions]
      - id: advertise-the-worst-part
        headline: Advertise the worst part
        explanation: >-
          Give the results, the pay, the steps of the process and the least appealing truth about the job. You will have
          fewer applications to read, from people who know what they are choosing.
        quotation: >-
          A good job advertisement helps the wrong people decide not to apply.
        example: >-
          Ours came to say, “You’ll spend most of the day writing, on your own, to people who are annoyed. Mondays are
          heavy.”
        action: >-
          Add one plain sentence about the hardest part of the job to your advertisement.
        question: >-
          Why should a job advertisement mention the worst thing about the job?
        situations: [define-role, screen-applicants]
  - name: Watch Them Do It
    summary: >-
      Build a short exercise from the real job, mark it without names, and see what each candidate does with one piece
      of feedback.
    situations: [work-sample, bad-hire, hiring-process, choose-candidate, interview-questions, screen-applicants]
    relatedSituations: [outsourced-work, define-role]
    ideas:
      - id: sample-the-real-job
        key: true
        headline: Watch them do the real work
        explanation: >-
          Choose a recent task on which your strong people stand out, and cut it to forty-five minutes. Explain it in
          advance, pay for anything much longer, and never use the result in your business.
        quotation: >-
          A work sample is a small piece of the real job, done under fair conditions.
        example: >-
          Give a bookkeeper a statement that doesn’t reconcile. Give a project manager a plan with two tasks that need
          the same person in the same week. Give a future supervisor ten minutes with you playing an employee who keeps
          coming in late.
        action: >-
          Turn one task from last month into a forty-five-minute exercise that needs no inside knowledge.
        question: >-
          How do you find out whether a candidate can do the job as well as describe it?
        situations: [work-sample, bad-hire, outsourced-work, define-role, hiring-process]
      - id: mark-without-names
        headline: Set the standard, then mark blind
        explanation: >-
          Your own team’s attempts show whether the exercise is fair and what weak, acceptable and strong look like.
          Have names removed before you mark, so that a favourite gets no help.
        quotation: >-
          Before any candidate sees the exercise, have two people on your team do it. If your best person can’t finish
          in the time, it’s too long. If everyone gets full marks, it’s too easy to tell you anything.
        example: >-
          For our second email, weak was missing the buried question, acceptable was answering it, and strong was
          answering it in the first line.
        action: >-
          Have two colleagues try your exercise, and write a marking guide from their answers.
        question: >-
          What should you do with a work sample before any candidate sees it?
        situations: [work-sample, screen-applicants, choose-candidate]
      - id: ask-for-a-second-draft
        key: true
        headline: Ask for a second draft
        explanation: >-
          A first attempt shows today’s skill. Ten minutes of revision shows how someone learns: whether they argue,
          change only what you pointed at, or carry the lesson into their other answers.
        quotation: >-
          To learn how quickly someone will grow, give them one correction and watch what they do with it.
        example: >-
          “This is accurate, but she has to read a hundred words before she learns she’s getting her money. Would you
          have another go?” Then give them ten minutes.
        action: >-
          Give your next candidate one real piece of feedback and ten minutes to try again.
        question: >-
          How can you see during an interview how quickly a candidate will learn?
        situations: [work-sample, interview-questions]
  - name: Same Questions, Same Order
    summary: >-
      Ask every candidate the same questions about things that really happened. Follow up until you reach their own
      part, and write down their words.
    situations: [interview-questions, hiring-process]
    relatedSituations: [choose-candidate, bad-hire, work-sample]
    ideas:
      - id: ask-everyone-the-same
        headline: Ask everyone the same questions
        explanation: >-
          Answers can be compared only when the questions match. Send them a day ahead, ask about real events, and keep
          away from family, health, age, religion and origin, even in small talk.
        quotation: >-
          Write one question for each skill on your list, and ask every candidate the same ones.
        example: >-
          Try, “Tell me about a time when following the rule would have been wrong for the customer.”
        action: >-
          Write one “Tell me about a time” question for each skill, and send the list to every candidate.
        question: >-
          How do you make interviews fair and comparable from one candidate to the next?
        situations: [interview-questions, choose-candidate, hiring-process]
      - id: follow-up-for-detail
        key: true
        headline: Dig beneath the prepared answer
        explanation: >-
          Ask what their own part was, what they did next and what they would change. Plain follow-ups expose borrowed
          stories and give modest people the credit they left out.
        quotation: >-
          People who really did the work get more specific as you ask; people who stood near it get more general.
        example: >-
          Her first answer was forgettable. Four plain follow-ups turned up judgment, honesty and an eye for a recurring
          problem.
        action: >-
          Follow each interview answer with “What was your own part?” and “What did you do then?”
        question: >-
          In an interview, how do you tell who did the work from who stood near it?
        situations: [interview-questions, bad-hire, work-sample]
      - id: record-their-words
        headline: Write down their words
        explanation: >-
          Impressions such as “great attitude” are useless when you come to compare people. Quotations are evidence, and
          taking them down keeps you listening.
        quotation: >-
          If you’ve talked for more than a quarter of the interview, you have mostly learned that you agree with
          yourself.
        example: >-
          Write down what they said, as close to word for word as you can. “Told the head same day” will be useful on
          Thursday. “Great attitude” won’t.
        action: >-
          In your next interview, note answers word for word and speak for no more than a quarter of the time.
        question: >-
          How much of an interview should you spend talking, and what should your notes contain?
        situations: [interview-questions]
  - name: Score Before You Speak
    summary: >-
      Interviewers score alone, discuss only their differences and hold each candidate against the job. One purposeful
      reference call tests the remaining worry.
    situations: [choose-candidate, references, screen-applicants]
    relatedSituations: [interview-questions, bad-hire, hiring-process]
    ideas:
      - id: score-before-you-confer
        key: true
        headline: Score before you speak
        explanation: >-
          One nod can turn two opinions into one. Mark each skill from one to four with evidence beside it, then spend
          the discussion on the places where your marks differ.
        quotation: >-
          Agree beforehand that nobody says anything, with their mouth or their eyebrows, until they’ve written their
          scores.
        example: >-
          If you gave a four for judgment and she gave a two, one of you noticed something the other didn’t. Ask, “What
          did you hear?” Don’t split the difference.
        action: >-
          Ask your panel to write their scores within the hour, before anyone shares a reaction.
        question: >-
          The candidate has just left the room. What must interviewers do before they talk?
        situations: [choose-candidate, interview-questions, hiring-process]
      - id: tie-doubts-to-evidence
        headline: Make every doubt show its evidence
        explanation: >-
          “Not sure about fit” can be a sharp observation or plain prejudice. Asking what the candidate actually did
          tells you which.
        quotation: >-
          If a doubt about a candidate can’t be tied to something they said or did, it doesn’t get a vote.
        example: >-
          Sometimes there’s an answer: he interrupted the junior interviewer four times and never interrupted you. That
          is evidence, and it matters. Sometimes the answer is that she was quiet, or older, or didn’t get a joke.
        action: >-
          When someone doubts a candidate’s fit, ask what they saw or heard, and write down the answer.
        question: >-
          A colleague is unsure about a candidate’s “fit”. When should that doubt count?
        situations: [screen-applicants, choose-candidate]
      - id: compare-with-the-job
        headline: Hold each person against the job
        explanation: >-
          An empty chair and a tired team make the best of a weak field look good enough. Searching again costs weeks,
          while the wrong hire costs months and then another search.
        quotation: >-
          Compare each person with the job before you compare them with one another. The best of five people who can’t
          do the work still can’t do the work.
        example: >-
          Starting the search again cost me five weeks the one time I had to do it. Callum cost five months, and then I
          had to start the search again.
        action: >-
          Before ranking your finalists, mark whether each can do every essential part of the job.
        question: >-
          None of your finalists quite meets the standard. Should you hire the best of them?
        situations: [choose-candidate, bad-hire]
      - id: ask-referees-for-advice
        headline: Ask referees for advice
        explanation: >-
          Referees dislike criticising. With the candidate’s permission, take them your one real worry as a choice
          between two respectable traits, then ask how to help the person succeed.
        quotation: >-
          People who would never give you a warning will happily give you advice, and it’s the same information.
        example: >-
          Referees hate to criticise, so offer two respectable options: “Some people are happiest going fast and some
          are happiest getting it perfect. Which way does Noor lean?”
        action: >-
          Ask a referee, “If I want them to do really well, what should I do in the first month?”
        question: >-
          How do you get a frank reference from someone who hates to criticise?
        situations: [references, screen-applicants]
  - name: Yes, No and Six Months Later
    summary: >-
      Make a specific, honest offer and turn others down promptly. Manage the newcomer against the results you hired
      for, and check your predictions after six months.
    situations: [offer-and-reject, onboarding]
    relatedSituations: [train-junior, bad-hire]
    ideas:
      - id: give-reasons-with-the-answer
        headline: Give your reasons with the answer
        explanation: >-
          Say exactly what won the job, and share your one worry too. Tell everyone else you interviewed within two
          working days, with the answer first and one honest reason.
        quotation: >-
          Make the offer by phone, the day you decide, and tell them why.
        example: >-
          I’m sorry, we’ve offered the job to someone else. Thank you for the time you gave us. Your reply to the angry
          customer was one of the calmest we saw. What decided it was the second email, where there was a question about
          delivery that your answer didn’t cover.
        action: >-
          Ring your chosen candidate with the specific reason, and reply personally to the others within two days.
        question: >-
          What should candidates hear from you once you have made a hiring decision?
        situations: [offer-and-reject]
      - id: manage-to-the-same-page
        key: true
        headline: Give them the page you hired against
        explanation: >-
          The results you wrote for the role make a ready plan for the first six months. Break them into steps, and
          arrange help at once wherever the interview showed a weakness.
        quotation: >-
          The standard you hired against should be the standard you manage against.
        example: >-
          Break it into steps: fifteen complaints a day by the end of the first month, with every refund checked; thirty
          by the third, with only the odd ones checked.
        action: >-
          Give your new starter the three results for their role, with a first-month and a third-month step for each.
        question: >-
          What should a new colleague be handed on their first morning?
        situations: [onboarding, train-junior]
      - id: check-your-predictions
        headline: Mark your own hiring
        explanation: >-
          After six months, score the person from their real work, and only then look at the interview scores. The gaps
          show which questions to keep and which misled you.
        quotation: >-
          You only get better at hiring if you check your predictions against what happened.
        example: >-
          I used to ask people how they stayed organised, and after five hires I could see that the answers had nothing
          to do with who was organised. I dropped it.
        action: >-
          Put a note in your calendar to score your latest hire again six months after their start date.
        question: >-
          How do you find out which of your interview questions really work?
        situations: [bad-hire]
