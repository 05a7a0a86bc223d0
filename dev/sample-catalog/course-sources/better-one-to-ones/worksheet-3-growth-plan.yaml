name: Better One-to-Ones · Worksheet 3
accentColor: '#3B3A8F'
pages:
  - heading: Hand over one decision
    introduction: Growth plan, part one. Decide each case separately, then fill in the row together.
    sections:
      - fields:
          - { label: The question that keeps coming to me, example: Whether to approve a swap of shifts. }
          - { label: Who could own it, example: 'Laura, who already drafts the schedule.' }
      - heading: Five cases
        text: They give their answer before they hear yours. If theirs turns out better, count it as a match.
        table:
          columnLabels: ['', The case, Their answer and reason, My answer and reason, Match?]
          columnWidths: 16px 1.3fr 2fr 2fr 54px
          rowLabels: [1, 2, 3, 4, 5]
          lineCount: 3
      - heading: Where you differed
        fields:
          - { label: What they saw that I didn’t, lineCount: 3 }
          - { label: The rule I had never said aloud, lineCount: 3 }
      - heading: What happens now
        checklist:
          - We matched on four or more and understand the rest. The decision is theirs.
          - We matched on fewer. We’ll run five more cases.
      - fields:
          - { label: It’s theirs from this date, lineCount: 2 }
          - { label: They come to me only if, lineCount: 2 }
          - { label: Who else needs to be told, lineCount: 2 }
  - heading: Talk about next year
    introduction: Growth plan, part two. Send this page a week ahead, and let them fill in the first half.
    sections:
      - heading: Start from evidence
        fields:
          - {
              label: 'Which two days in the last few months would you happily have again? What were you doing?',
              lineCount: 4,
            }
      - fields:
          - { label: Whose work makes you curious?, lineCount: 4 }
          - { label: What would you like to be able to do in a year?, lineCount: 4 }
      - heading: Find the overlap together
        fields:
          - {
              label: What the team needs done this quarter,
              example: Eight temporary staff need training.,
              lineCount: 3,
            }
          - { label: One assignment that serves both, example: Design and run their first week., lineCount: 3 }
      - fields:
          - { label: 'The result, and its date', lineCount: 3 }
          - { label: Where the time will come from, lineCount: 3 }
          - { label: Someone to learn from, lineCount: 3 }
      - heading: Keep it alive
        table:
          columnLabels: ['', Date, What we expect to see, What we’ve learned]
          columnWidths: 52px 1fr 2.5fr 2.5fr
          rowLabels: [Day 30, Day 60, Day 90]
          lineCount: 3
