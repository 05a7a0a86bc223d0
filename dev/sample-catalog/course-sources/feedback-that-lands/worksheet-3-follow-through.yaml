name: Feedback That Lands · Worksheet 3
accentColor: '#14636B'
pages:
  - heading: Follow through
    introduction: Keep this for a month. The top half is for feedback you gave, and the bottom for feedback you ask for.
    sections:
      - heading: Notice their next attempts
        fields:
          - { label: The change we agreed, example: An estimate of guest numbers by noon each Wednesday. }
      - text: Fill in the dates now, and copy them to your calendar.
        table:
          columnLabels: ['', Next chance, What I saw, What I said about it]
          columnWidths: 16px 1fr 2.4fr 2.4fr
          rowLabels: [1, 2, 3, 4]
          lineCount: 2
      - checklist:
          - It has gone well three times or more, and I have told them that the matter is finished.
          - It has slipped more than once, and I have booked a conversation about our agreement.
      - heading: Ask for your own
        fields:
          - { label: Whom I will ask }
          - { label: One area }
          - { label: One occasion }
      - fields:
          - { label: My question, example: “What’s one thing I could change?”, lineCount: 2 }
          - {
              label: 'A suspicion to offer, if they say “nothing”',
              example: “I think I may rush the end.”,
              lineCount: 2,
            }
      - fields:
          - { label: 'What they said, in their words', lineCount: 4 }
          - { label: 'What I will change, or why I won’t', lineCount: 4 }
      - checklist:
          - I thanked them without explaining myself.
          - I went back to them within a week.
