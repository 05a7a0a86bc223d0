name: Feedback That Lands · Worksheet 1
accentColor: '#14636B'
pages:
  - heading: Find the fact
    introduction: Ten minutes, on your own, before you speak. Use one sheet for one subject.
    sections:
      - heading: 1. Climb down
        fields:
          - { label: Who is it about? Initials will do. }
          - { label: 'My verdict, in the word I would never say to them' }
      - text: What did you see or hear that made you think so? Give the two most recent occasions.
        table:
          columnLabels: ['', When and where, What they did or said]
          columnWidths: 16px 1fr 2.6fr
          rowLabels: [1, 2]
          lineCount: 2
      - fields:
          - label: The fact, in one sentence that they could agree with
            example: For two of the last three weddings, the guest numbers arrived after the order had gone.
            lineCount: 2
      - heading: 2. Go through the gates
        fields:
          - { label: Did they know? When did I say it?, example: 'In January, at the planning meeting.', lineCount: 3 }
          - { label: Could they do it? How do I know?, example: He met the deadline all spring., lineCount: 3 }
      - heading: 3. Name the cost
        fields:
          - label: Who or what was worse off, and by how much?
            example: Two emergency orders, $300, and the chef’s day off.
            lineCount: 2
      - heading: 4. Choose your next move
        checklist:
          - I have only heard about it. I will go and see for myself.
          - I never stated the expectation. I will state it and leave the past out.
          - They lacked the skill, time or information. I will fix that first.
          - I cannot name a cost. It is a preference, and I will let it go.
          - They knew, they could, and it mattered. I will speak to them within two days.
      - fields:
          - { label: When I will do it }
          - { label: Where }
