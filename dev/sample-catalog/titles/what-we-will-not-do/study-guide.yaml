draftedBy: ai
summary: >-
  A strategy is real only when it gives up something you want. Through a commercial laundry that said yes to everyone,
  this book shows how to find your scarcest resource, rank work by what it earns from it, and write a short list of
  refusals that anyone can apply. It then covers the harder parts: leaving customers decently, and holding the line when
  a tempting exception calls.
sections:
  - name: A Laundry That Said Yes
    summary: >-
      Organisations drift into doing everything, one reasonable yes at a time. A real strategy makes a choice that a
      sensible rival might reverse.
    situations: [no-focus, set-vision]
    relatedSituations: [rank-work, scope-creep]
    ideas:
      - id: reverse-your-strategy
        key: true
        headline: Try reversing your strategy
        explanation: >-
          Nobody aims for poor quality or bad service, so promising the good kind guides no one. A useful direction
          picks one sensible path and leaves another to somebody else.
        quotation: >-
          If no sensible rival would choose the opposite, you have not yet stated a strategy.
        example: >-
          Compare “We serve only hotels.” The reverse, “We serve everybody except hotels,” is a perfectly good business,
          and a man across the river was running it.
        action: >-
          Write the opposite of your strategy. If no sane competitor would choose it, rewrite yours.
        question: >-
          What quick test shows whether a statement of strategy contains a real choice?
        situations: [no-focus, set-vision]
      - id: ask-what-it-displaces
        headline: Ask what each yes pushes aside
        explanation: >-
          The gain from a new request is immediate and visible, while its cost is spread over everything else. Judged
          one at a time, nearly all requests pass, and the work sprawls.
        quotation: >-
          Almost everything is worth something. The useful question is whether it is worth more than the thing it pushes
          aside.
        example: >-
          An analytics team of six that produces forty regular reports got there one reasonable favour at a time.
        action: >-
          Before accepting the next request, name the work it would delay and compare the two.
        question: >-
          A new request is clearly worth something. What is the more useful question?
        situations: [no-focus, rank-work, scope-creep]
  - name: Count What Is Scarce
    summary: >-
      Find the resource that runs out first and rank work by what it returns on it. Record what you turn away, and ask
      your best customers what they would miss.
    situations: [rank-work]
    relatedSituations: [no-focus, stop-list, set-vision]
    ideas:
      - id: rank-by-the-scarce-thing
        key: true
        headline: Rank work by what is scarce
        explanation: >-
          Find where the queue forms, then divide what each kind of work earns by how much of that resource it uses.
          Your largest customer may turn out to be among the poorest uses of it.
        quotation: >-
          Rank your work by what it returns per unit of your scarcest resource.
        example: >-
          One weekly hour given to hotels earned $20,000 a year. Given to restaurants, $12,000. To the hospital, $8,000.
          To wedding dresses and the like, $4,000.
        action: >-
          Identify where work queues, and calculate what each kind of work returns for an hour of that resource.
        question: >-
          All your customers make money. How do you tell which deserve your capacity?
        situations: [rank-work, no-focus]
      - id: record-what-you-turn-away
        headline: Record the work you turn away
        explanation: >-
          Missed opportunities appear in no accounts, so poor commitments look free. If you have no queue and turn
          nothing away, your problem is demand and cutting will not help.
        quotation: >-
          Keep a list of the good work you turned down or did late because you were busy. It is the only place where the
          cost of your other commitments is written.
        example: >-
          In the past year Brandt had turned away five hotels for lack of capacity. They would have filled about twenty
          hours. Nobody had recorded this; I got it from the receptionist.
        action: >-
          Ask whoever takes enquiries what good work was refused or delayed this year, and start a list.
        question: >-
          Where can you see the true cost of being too busy?
        situations: [rank-work, stop-list]
      - id: ask-what-they-would-miss
        headline: Ask what customers would miss
        explanation: >-
          Figures show where you earn, and customers can tell you why. Their reason is often a plain, practical thing
          that you have never thought of as your strength.
        quotation: >-
          Ask your best customers what they would miss, and build on the answer even if it seems too dull to frame.
        example: >-
          They said that Brandt collected at eleven and was back by six the next morning, when the national chains took
          two days. A city hotel has no room to store linen. A day saved is a cupboard it does not need.
        action: >-
          Ring three of your best customers and ask what they would miss if you closed.
        question: >-
          Which question reveals why your best customers really choose you?
        situations: [rank-work, set-vision]
  - name: The List
    summary: >-
      Write about five refusals, each a real sacrifice and simple enough for anyone to apply. Stop things completely,
      and put the list to your boss as a trade.
    situations: [stop-list]
    relatedSituations:
      [no-focus, set-vision, tempting-exception, own-priorities, team-overload, boss-overloads, scope-creep]
    ideas:
      - id: write-refusals-that-cost
        key: true
        headline: Write down what you will not do
        explanation: >-
          Keep to about five lines, and admit in each what is being lost. Make them concrete enough for whoever answers
          the telephone to apply without asking you.
        quotation: >-
          A refusal counts only if it gives up something you want. “We will not do unprofitable work for rude people” is
          no sacrifice and guides nobody.
        example: >-
          An earlier draft said, “We will de-emphasise non-core geographies.” Under that wording, every distant hotel
          would have come to Katrien’s desk as a special case. Forty kilometres can be checked on a map.
        action: >-
          Draft five lines in the form “We will not do this, although”, and test them on a colleague.
        question: >-
          What makes a line on a “will not do” list worth having?
        situations: [stop-list, no-focus, set-vision, tempting-exception]
      - id: stop-it-completely
        key: true
        headline: Stop it completely
        explanation: >-
          Calling something low priority saves very little. It still needs its tools and training, and once it is late
          it jumps the queue.
        quotation: >-
          You recover the cost of an activity only when you stop it completely.
        example: >-
          The plant manager proposed keeping everything and calling hotels the top priority. This is the most popular
          way to avoid a strategy. Low-priority work does not go away. It still needs its chemicals, its training and
          its place on the van, and when it is late it becomes urgent and goes to the front.
        action: >-
          Choose one low-priority activity and set the date on which it ends altogether.
        question: >-
          Why does marking work as low priority fail to free your capacity?
        situations: [stop-list, own-priorities, team-overload]
      - id: present-it-as-a-trade
        headline: Put it to your boss as a trade
        explanation: >-
          Show what stopping one thing would buy, set out the alternative and recommend one. If the answer is “both”,
          ask which should give way in the week when they collide.
        quotation: >-
          If you have a boss, take your list upstairs before you publish it, and present it as a trade.
        example: >-
          “With these six people I can have the pricing model ready by March, if we stop these fourteen reports. Or we
          keep the reports and it is September. I recommend March. Which do you want?”
        action: >-
          Take your boss two options, each with its cost and date, and say which you recommend.
        question: >-
          How do you win your boss’s agreement to stop some of your team’s work?
        situations: [boss-overloads, stop-list, scope-creep]
  - name: Getting Out Decently
    summary: >-
      Leave customers openly and help them find another supplier. Tell your own people first, honour their work, and
      plan for the dip that follows.
    situations: [exit-customer]
    relatedSituations: [announce-decision, change-dip]
    ideas:
      - id: give-a-date-and-a-reason
        key: true
        headline: Leave with a date and a reason
        explanation: >-
          Letting service decay until a customer goes does harm all round. Tell them in person, keep standards up to the
          last day, and know beforehand what price, if any, would change your mind.
        quotation: >-
          When you stop serving someone, give them a date, a reason and somewhere else to go. Give one reason only, and
          make it the true one.
        example: >-
          We are not going to bid for the renewal. We are concentrating on hotels, and you need a supplier who is
          investing in medical work. You will get full service until the last day. Here are two firms I would trust, and
          we will give either of them our schedules and a month of overlap.
        action: >-
          Write the end date, your one true reason and two other suppliers before you speak to the customer.
        question: >-
          Which three things do you owe a customer whom you will stop serving?
        situations: [exit-customer]
      - id: tell-your-people-first
        headline: Tell your own people first
        explanation: >-
          Begin with what happens to their jobs. Then honour what they did, because calling the work low in value sounds
          like a verdict on the people who did it.
        quotation: >-
          They heard before the hospital did, and they heard in the first minute what would happen to their jobs. Until
          people know that, they cannot hear anything else you say.
        example: >-
          Katrien said that they had done difficult work very well, that the company had never been able to charge what
          it was worth, and that she wanted their standards on the hotel line.
        action: >-
          Before announcing a closure, write what it means for each person and one thing they did well.
        question: >-
          You are closing a service. What should the people who run it hear first?
        situations: [exit-customer, announce-decision]
      - id: plan-for-the-gap
        headline: Plan for the gap
        explanation: >-
          There will be lean months between the old work and the new. Forecast them aloud, or the first poor figures
          will be taken as proof that the strategy is wrong.
        quotation: >-
          The work you drop leaves faster than the work you want arrives. Plan for the gap, in money and in nerve.
        example: >-
          Tell your board, your bank and yourself how deep the dip will be before it begins. A loss you predicted is
          evidence that you understand the business. The same loss unannounced is a reason to reverse the policy.
        action: >-
          Estimate the depth and length of the dip, and tell those who will see the figures.
        question: >-
          What should you tell your board before dropping a line of work?
        situations: [exit-customer, change-dip]
  - name: The Very Attractive Exception
    summary: >-
      A tempting offer just outside the line will test the strategy. Treat it as a change of rule, and revise the rules
      only on a date fixed in advance.
    situations: [tempting-exception]
    relatedSituations: [scope-creep, stop-list]
    ideas:
      - id: treat-exceptions-as-rules
        key: true
        headline: Ask if you would want ten more
        explanation: >-
          There is no such thing as just this one, since the next caller will point to it. Staff are watching too, and
          they believe a strategy once they see it cost you money.
        quotation: >-
          Treat every exception as a proposal to change the rule. If the new rule is better, adopt it and tell
          everybody. If it is worse, decline the exception.
        example: >-
          So Katrien asked him the question I recommend for all such cases: “If ten more like this rang tomorrow, would
          we want them?” Ten would mean a second depot and a tunnel stopping for colours. He said no, only this one.
        action: >-
          Put one question to the offer on your desk: if ten more like it came tomorrow, would we want them?
        question: >-
          A lucrative offer falls just outside your strategy. How do you judge it?
        situations: [tempting-exception, scope-creep]
      - id: revise-on-a-calendar
        headline: Review the rules on a fixed day
        explanation: >-
          Rules do need to change, and a live offer is the worst moment to judge them. Keep a record of what you refuse
          and read it once a year for patterns.
        quotation: >-
          Change your strategy on a calendar, when no particular deal is waiting in the next room.
        example: >-
          In the second year Brandt’s record showed eleven enquiries from serviced apartments, all close by, all with
          white sheets and no cupboards. They were not hotels. The first line was rewritten to admit them.
        action: >-
          Start a record of refused work, with size and date, and book a yearly day to review it.
        question: >-
          When is the right time to reconsider what your strategy rules out?
        situations: [tempting-exception, stop-list]
