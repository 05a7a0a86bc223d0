name: Better One-to-Ones · Worksheet 2
accentColor: '#3B3A8F'
pages:
  - heading: Meeting notes
    introduction: Use a fresh copy each time. Write nothing here that you wouldn’t show them.
    sections:
      - fields:
          - { label: With }
          - { label: Date }
          - { label: Next meeting }
      - heading: Their list · 15 minutes
        fields:
          - { label: 'Their headings, before we discuss any', lineCount: 3 }
          - { label: '“If we only get to one, which should it be?”', lineCount: 3 }
      - fields:
          - { label: 'Friction: “What took longer than it should have?”', lineCount: 4 }
          - { label: 'Energy: “What would you be glad to stop doing?”', lineCount: 4 }
      - heading: If everything is “fine”
        fields:
          - { label: '“Out of ten, how was this week?”', lineCount: 3 }
          - { label: “What kept it from being lower?”, lineCount: 3 }
          - { label: “What would add one point?”, lineCount: 3 }
      - heading: Your list · 10 minutes
        fields:
          - { label: 'What I promised last time, and where it stands', lineCount: 4 }
          - { label: 'Feedback, background, or advice I want from them', lineCount: 4 }
      - heading: Next steps · 5 minutes
        table:
          columnLabels: ['', What, Who, By when]
          columnWidths: 16px 4fr 1fr 1fr
          rowLabels: [1, 2, 3]
      - checklist:
          - They talked more than I did.
          - I learned something that wasn’t on the task board.
