name: Feedback That Lands · Worksheet 2
accentColor: '#14636B'
pages:
  - heading: Plan the conversation
    introduction: Write it as you would say it. Rehearse once aloud, then leave this sheet at your desk.
    sections:
      - heading: Your four lines
        fields:
          - label: 1. The fact
            example: “For two of the last three weddings, the numbers reached the kitchen after the order had gone.”
            lineCount: 2
      - fields:
          - label: 2. The cost that this person will care about
            example: “The chef came in on his day off.”
            lineCount: 2
      - fields:
          - label: 3. A question to which you do not know the answer
            example: “What’s been happening at your end?”
      - fields:
          - label: 4. The request, which may change once you have listened
            example: “Next time, send your best estimate by noon on Wednesday.”
            lineCount: 2
      - checklist:
          - I reach the question within thirty seconds.
          - The request names something to do and an occasion for doing it.
      - heading: If they push back
        table:
          columnLabels: [If I hear, I will say]
          columnWidths: 150px 1fr
          rowLabels: [“That’s not true.”, “It’s not my fault.”, “I’m useless at this.”]
          lineCount: 2
      - heading: Straight afterwards
        fields:
          - { label: What I learned from their account, lineCount: 4 }
          - { label: What they will do, lineCount: 4 }
          - { label: What I will do, lineCount: 4 }
