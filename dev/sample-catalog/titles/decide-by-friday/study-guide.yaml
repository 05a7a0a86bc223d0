draftedBy: ai
summary: >-
  Waiting has a price, and most decisions that reach a manager can be made well in five working days. Following one
  company’s stalled warehouse choice, the book gives each day a job: cost the delay and name a decider, find a third
  option, gather only the facts that could change your mind, invite objections, then announce the choice in writing,
  along with the evidence that would reopen it.
sections:
  - name: 'Monday: Price the Delay'
    summary: >-
      Put a weekly price on waiting, judge how much thought the choice deserves, and name the question, the decider and
      the date.
    situations: [stalled-decision, two-option-deadlock]
    relatedSituations: [need-more-data, pitch-upward, meeting-no-decision, cofounder-conflict]
    ideas:
      - id: price-the-delay
        key: true
        headline: Put a price on waiting
        explanation: >-
          Putting off a choice feels free because nobody signs for it. Add up the overtime, stopgaps and lost custom,
          even roughly, and waiting has to compete with the other options.
        quotation: >-
          Before you study a decision, work out what each week of delay costs.
        example: >-
          So the company was paying $4,000 a week, and had been for thirty weeks. It had spent $120,000 on not deciding.
        action: >-
          Pick your oldest open decision, estimate what one more week of delay costs, and share the figure.
        question: >-
          A decision has drifted for months. What should you work out before studying it further?
        situations: [stalled-decision, need-more-data, pitch-upward]
      - id: ask-what-reversal-costs
        headline: Ask what it would cost to undo
        explanation: >-
          If changing your mind in three months would cost only an apology and an afternoon, decide now or let the
          person nearest the problem do it. Save long thought for what is hard to undo.
        quotation: >-
          Spend your deliberation in proportion to the cost of reversing the choice.
        example: >-
          The layout of a report, a trial of new shift times and most software under a monthly contract belong here.
        action: >-
          List your open decisions and settle today every one that you could undo in an afternoon.
        question: >-
          How do you tell whether a decision deserves a week of thought or five minutes?
        situations: [stalled-decision, need-more-data]
      - id: name-one-decider
        headline: Name one decider and a date
        explanation: >-
          Send everyone three lines: the question, who decides and when. Word the question around the result you need,
          so that more than two answers are possible.
        quotation: >-
          The decider is one person. A committee can advise, object and vote for the record, but a decision that belongs
          to six people will wait for the most anxious of them.
        example: >-
          “Marit decides, after hearing from sales, finance and the shift leads.”
        action: >-
          Write the question, the decider and the date for one stuck decision, and send them to everyone concerned.
        question: >-
          Which three lines get a stalled decision moving?
        situations: [stalled-decision, meeting-no-decision, two-option-deadlock, cofounder-conflict]
  - name: 'Tuesday: Find the Third Option'
    summary: >-
      A long deadlock suggests that both options are poor. Set the favourite aside to find others, then rank your
      criteria before the evidence arrives.
    situations: [two-option-deadlock]
    relatedSituations: [cofounder-conflict]
    ideas:
      - id: remove-the-favourite
        key: true
        headline: Take the favourite off the table
        explanation: >-
          When a yes-or-no argument lasts months, both sides have probably seen a real flaw. Imagine the leading option
          has vanished, and ask people close to the work to write down what they would do.
        quotation: >-
          Removing the favourite is the quickest way to get new options. As long as it is on the table, people only
          produce arguments about it.
        example: >-
          The other came from a driver named Joost, who observed that he had been dusting the same mudguards for two
          years. Why not send the slow stock to a contract warehouse and pay by the pallet? Nobody had asked him in
          February.
        action: >-
          Tell five people that the leading option is gone, and have each write alternatives alone before anyone speaks.
        question: >-
          Your team is deadlocked between two options. What is the quickest way to find a third?
        situations: [two-option-deadlock, cofounder-conflict]
      - id: rank-criteria-first
        headline: Rank what matters before you look
        explanation: >-
          Keep three or four real options and judge them on three criteria in strict order. A short ranking fixed in
          advance is much harder to bend than a weighted scoring sheet.
        quotation: >-
          Choose your criteria before you see the evidence, because afterwards you will choose the criteria that your
          favourite wins.
        example: >-
          Marit’s list had one condition and two preferences. The condition: 97 orders in 100 must still ship the same
          day. Then, first, the smallest commitment if the forecast proved wrong. Second, the lowest cost over two
          years.
        action: >-
          Write three criteria for your next decision, in order, before you ask for any more figures.
        question: >-
          When comparing options, why should you fix your criteria before seeing the evidence?
        situations: [two-option-deadlock]
  - name: 'Wednesday: Buy Only the Facts You Need'
    summary: >-
      Most requests for more data would not change the choice. Find the few facts that would, ask someone who has done
      it before, and put numbers on disputed risks.
    situations: [need-more-data, two-option-deadlock]
    relatedSituations: [stalled-decision, test-plan, persist-or-stop]
    ideas:
      - id: test-each-question
        key: true
        headline: Seek only facts that change the choice
        explanation: >-
          There is always more to know, which makes research a comfortable place to hide. Set the threshold that would
          change your answer first, and drop every question that has none.
        quotation: >-
          For each thing you would like to know, say what you would do if the answer came back high, and what you would
          do if it came back low. If you would do the same in both cases, you do not need the information.
        example: >-
          Marit’s team had a list of eleven open questions. Nine failed the test, including a $15,000 study of the
          regional cycling market that was about to be commissioned.
        action: >-
          List the open questions on one decision and cross out each whose answer would leave your choice unchanged.
        question: >-
          Someone says “we need more data”. How do you test whether you really do?
        situations: [need-more-data, stalled-decision, persist-or-stop]
      - id: ask-someone-who-did-it
        headline: Ring someone who has done it
        explanation: >-
          A forecast contains only what you thought of. Ask a person who has already made this choice what surprised
          them, since asking whether they are happy only prompts a defence.
        quotation: >-
          Twenty minutes with someone who has already done it is worth more than a week of your own projections.
        example: >-
          She asked, “What was on the first invoice that you did not expect?” Both said handling fees. The quote was
          $95,000 a year; she wrote down $115,000.
        action: >-
          Ring two people who have made a similar choice and ask what it cost that they did not expect.
        question: >-
          Before committing to a plan, what is worth more than a week of your own projections?
        situations: [need-more-data, test-plan]
      - id: state-risk-as-a-number
        headline: Put a number on the risk
        explanation: >-
          “Very likely” and “very doubtful” can hide almost the same estimate. Figures show how far apart two people
          really are, and the gap is often small enough to decide across.
        quotation: >-
          When two people disagree about a risk, make each of them state it as a percentage. Words like probably stretch
          to cover whatever the listener fears.
        example: >-
          At the end of the day she asked the sales director how likely it was that volume would grow by a third in two
          years. “Very likely,” he said. She asked for a number. He said 60 per cent. The finance director, who had been
          calling the same forecast “very doubtful” since spring, said 45.
        action: >-
          In the next dispute about a risk, have each person write down a percentage, then compare.
        question: >-
          Two colleagues keep arguing about how likely something is. What do you ask each for?
        situations: [need-more-data, two-option-deadlock]
  - name: 'Thursday: Invite the Attack'
    summary: >-
      Once you have a preference, ask three people to explain how it will fail. Answer each objection, and speak
      privately to whoever is about to lose the argument.
    situations: [test-plan, announce-decision, two-option-deadlock]
    relatedSituations: [silent-room, reopened-decision]
    ideas:
      - id: assign-the-attack
        key: true
        headline: Ask how it will go wrong
        explanation: >-
          Asked what they think, people say your plan looks sensible. Make finding the fault their task, and ask one who
          must do the work, one who must pay and one who wanted something else.
        quotation: >-
          By now you have a preference. From this point your mind will work as its lawyer, so you need to hire the
          opposition.
        example: >-
          I am leaning towards the contract warehouse, and I decide tomorrow. Suppose it is next June and this has gone
          badly. Write down the most likely reason. You have ten minutes.
        action: >-
          Give three people your plan on one page and ten minutes to write the likeliest reason it will fail.
        question: >-
          You have a preferred option. How do you get honest objections before committing?
        situations: [test-plan, silent-room]
      - id: answer-every-objection
        headline: Give each objection an answer
        explanation: >-
          Objections are useful only if something happens to them. Some will improve the plan and some deserve a warning
          signal. The rest are risks you should say openly that you are taking.
        quotation: >-
          Every objection gets one of three responses. You change the plan, you set an alarm, or you accept the risk out
          loud.
        example: >-
          The first objection changed the plan: one carton of every slow item would stay in the main building. The
          second changed the contract: prices fixed for two years, with ninety days’ notice to leave.
        action: >-
          List the objections to your plan and mark each one: change the plan, set an alarm or accept the risk.
        question: >-
          What are the three possible responses to an objection to your plan?
        situations: [test-plan]
      - id: tell-the-loser-first
        headline: Tell the losing side first
        explanation: >-
          People can back a decision they opposed when they know their case was understood. A private word before the
          announcement spares them from finding out in front of everyone.
        quotation: >-
          Tell the person who will lose the argument before you tell the room. Repeat their case until they agree you
          have understood it.
        example: >-
          She preferred that risk to five years of rent on an empty shed, and she told the sales director so, in his
          office, before anyone else heard.
        action: >-
          Before your next announcement, visit the person who wanted something else and say their case back to them.
        question: >-
          Who should hear a contested decision before everyone else, and how?
        situations: [announce-decision, reopened-decision]
      - id: break-ties-by-reversibility
        headline: In a tie, pick what you can undo
        explanation: >-
          A dead heat means either choice will serve, so further study buys little. If one option is clearly ahead and
          you still hesitate, ask which conversation you are dreading.
        quotation: >-
          When two options are so close that you cannot separate them, little depends on which you pick, so take the one
          that is easier to undo.
        action: >-
          Take a choice that is too close to call, work out which option is cheaper to reverse, and choose it.
        question: >-
          Two options finish level after all your analysis. Which do you take?
        situations: [two-option-deadlock]
  - name: 'Friday: Say It and Write It Down'
    summary: >-
      Decide on time, write down what you chose and what would reopen it, and make something happen at once. Later,
      judge the reasoning separately from the result.
    situations: [reopened-decision, announce-decision, judge-decision]
    relatedSituations: [scope-creep]
    ideas:
      - id: announce-and-act
        headline: Say it is decided, then act
        explanation: >-
          Tentative wording invites more lobbying. Write a short note saying what you chose, what you rejected, why and
          at what risk, then take one visible step before people go home.
        quotation: >-
          A decision that has not changed anybody’s calendar by Monday is still an opinion.
        example: >-
          I have decided to move about 700 pallets of slow stock to a contract warehouse by 15 December. Joost leads the
          move.
        action: >-
          Send a note that begins “I have decided”, and make the first booking or order the same day.
        question: >-
          You have just announced a decision. What should happen before people go home?
        situations: [announce-decision]
      - id: say-what-would-reopen-it
        key: true
        headline: Say what would reopen it
        explanation: >-
          Name the figures that would change your mind, and a review date. When the old argument returns, you need only
          ask what is known now that was unknown then.
        quotation: >-
          State in advance what evidence would reopen a decision, and decline to reopen it for anything else.
        example: >-
          We reopen this if same-day shipping is under 97 per cent for three weeks running, or if the main building
          passes 90 per cent full. Otherwise we review it on 1 June.
        action: >-
          Add a line to your latest decision that begins “We reopen this if”, with a number and a review date.
        question: >-
          How do you stop a settled decision from being argued all over again?
        situations: [reopened-decision, announce-decision, scope-creep]
      - id: judge-the-reasoning
        key: true
        headline: Judge the reasoning and result apart
        explanation: >-
          Good choices sometimes turn out badly, and hindsight rewrites what you knew. Read your original note before
          you look at the results, then assess each in turn.
        quotation: >-
          Judge a decision by what could have been known on the day it was made. If you punish sound bets that lost,
          your people will bring you only certainties, and those arrive about thirty weeks late.
        example: >-
          At the review, read the note before you look at the results. Memory is a flatterer, and will tell you that you
          foresaw whatever occurred. Then ask separately whether the outcome was good and whether the reasoning was.
        action: >-
          Take one decision that disappointed you and list what you knew on the day before you judge it.
        question: >-
          A decision turned out badly. How do you judge fairly whether it was a bad decision?
        situations: [judge-decision]
