name: Feedback That Lands · Study guide
accentColor: '#14636B'
pages:
  - heading: Start here
    introduction: A study guide to the course by Ruth Calloway-Sen.
    sections:
      - heading: Bring a real case
        text: |
          You could hear all six lessons over one cup of tea, and be no different afterwards. Take a module a week instead, and try each on something that is bothering you now. Choose a matter of middling size: a late report, a habit of interrupting, a handover with holes in it.

          This is a method for everyday work. Harassment, dishonesty and danger belong in your organisation’s formal process, and should go there today.
        fields:
          - { label: The conversation I have been putting off, lineCount: 4 }
          - { label: What would be better in a month if I had it, lineCount: 4 }
      - heading: Three weeks
        checklist:
          - 'Week 1: take lessons 1 and 2, and put your case through worksheet 1.'
          - 'Week 2: take lessons 3 and 4, plan the conversation on worksheet 2, and have it.'
          - 'Week 3: take lessons 5 and 6, start worksheet 3, and ask one person about yourself.'
      - heading: Where you stand
        text: Score yourself from 1 (hardly ever) to 5 (nearly always), today and a month after you finish.
        table:
          columnLabels: [Habit, Today, In a month]
          columnWidths: 1fr 80px 80px
          rowLabels:
            - I describe what happened and leave out what I think of the person.
            - I check that I stated an expectation before I complain that it was missed.
            - I speak within two days.
            - I hear their account before I choose the remedy.
            - I keep to one subject when they defend themselves.
            - I notice the next attempt, and say so.
            - I can name something I changed because a colleague asked me to.
      - fields:
          - { label: 'The habit I most want to move, and who would notice first', lineCount: 4 }
  - heading: Getting it straight
    introduction: Module 1. Find out whether you have anything to say.
    sections:
      - heading: 1. From verdict to fact
        slide: 01-from-verdict-to-fact.svg
        text: |
          A verdict describes the person, and a guess describes their motives. A fact describes an occasion. Keep asking what you saw or heard until you reach something they could agree with and keep their self-respect. Bring two recent examples at most.

          > What did I see that made me think so?
      - heading: 2. Check your own part
        slide: 02-check-your-own-part.svg
        text: |
          If they did not know, tell them. If they could not do it, teach them or fix the job. Feedback is for what remains, and only when you can name a cost to the work or to another person.

          > “I should have told you this at the start, and I’m sorry I didn’t.”
      - heading: Practice
        text: |
          You think Farah, who joined six weeks ago, is uncommitted. She left at five on Monday and on Thursday while the others stayed to finish the stock count. Her contract says five. The team has always stayed late in count week, and nobody has ever needed telling.
        fields:
          - { label: What is the fact?, lineCount: 7 }
          - { label: 'At which gate does it stop, and what do you say?', lineCount: 7 }
      - heading: One good answer
        text: |
          The fact is that she left at five twice during the count. It stops at the first gate, since a custom is invisible to a newcomer, and it may stop at the second if she has somewhere to be. Try: “I never told you that the count runs late one week a quarter. The next is in June. Could you stay for it, or shall we plan around you?”
      - fields:
          - { label: What does my team “just know” that a newcomer would not?, lineCount: 4 }
  - heading: Saying it aloud
    introduction: Module 2. Say your part in thirty seconds, and spend the rest on theirs.
    sections:
      - heading: 3. Say it in four lines
        slide: 03-say-it-in-four-lines.svg
        text: |
          Give the fact and one cost, with no compliment to soften them. Ask a question and listen to the whole answer. Only then make your request, because what you hear may change it. A request names an action and an occasion.

          > “What’s been happening at your end?”
      - heading: 4. When they push back
        slide: 04-when-they-push-back.svg
        text: |
          If they dispute the fact, check it together. If they blame something else, accept what is true and ask about their share. If they condemn themselves, return the matter to its proper size. Never bring out a second complaint to support the first.

          > “Which part is in your hands?”
      - heading: Practice
        text: |
          On yesterday’s client call, Greg answered three questions that were addressed to Anita, who leads the project. The client has since started writing to Greg. When you raise it, he says, “Somebody had to. The line was terrible and she takes ages to get going.”
        fields:
          - { label: What were your first three lines?, lineCount: 7 }
          - { label: 'Which defence is this, and how do you reply?', lineCount: 7 }
      - heading: One good answer
        text: |
          “Yesterday you answered three questions that were put to Anita. The client now writes to you, so she is missing things. How did the call seem to you?” His defence is that it was not his fault, so divide it: “The line was bad, and I’ll get that fixed. On Thursday, when a question is for her, wait until she passes it to you.”
      - fields:
          - { label: 'Which defence do I use myself, and what helps me drop it?', lineCount: 4 }
  - heading: Making it ordinary
    introduction: Module 3. Finish what you started, then take your own turn.
    sections:
      - heading: 5. Notice the next attempt
        slide: 05-notice-the-next-attempt.svg
        text: |
          Put their next chance in your calendar and be there to look. Make the praise as exact as the complaint. One slip needs a short reminder; repeated slips need a conversation about the agreement. After three or four good occasions, say that it is finished.

          > “That’s sorted, and I won’t be raising it again.”
      - heading: 6. Ask for your own
        slide: 06-ask-for-your-own.svg
        text: |
          Ask about one area, one occasion and one change. The first answer will be small, because it is a test. Write it down, thank them and keep your reasons to yourself. Go back within a week to say what you did.

          > “What’s one thing I could do differently next time?”
      - heading: Practice
        text: |
          You asked Tom to cut his weekly report to one page and to put the recommendation first. The next one opens with a clear recommendation and runs to three pages. As he hands it over he mutters that it would be easier if he knew what you used it for.
        fields:
          - { label: What do you say about the report?, lineCount: 7 }
          - { label: What do you do about the mutter?, lineCount: 7 }
      - heading: One good answer
        text: |
          Name the half that worked: “With the recommendation on top, I decided in two minutes. Now let’s get it to a page.” The mutter is feedback for you, so treat it as though you had asked: “Thank you, that’s fair. Come to Monday’s meeting and see what happens to it.” Then look out for next week’s report.
      - fields:
          - { label: Who has fixed something and never heard that I noticed?, lineCount: 4 }
