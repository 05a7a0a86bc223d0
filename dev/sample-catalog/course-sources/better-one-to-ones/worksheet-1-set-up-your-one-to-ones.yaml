name: Better One-to-Ones · Worksheet 1
accentColor: '#3B3A8F'
pages:
  - heading: Set up your one-to-ones
    introduction: Fifteen minutes, with your calendar open. You’re done when the invitations have gone.
    sections:
      - heading: 1. Choose a rhythm for each person
        text: Weekly for anyone who is new, struggling or taking on something big. Every two weeks for the rest.
        table:
          columnLabels: ['', Name, What’s going on for them, How often, Day and time]
          columnWidths: 16px 1.2fr 2.2fr 1fr 1.2fr
          rowLabels: [1, 2, 3, 4, 5, 6, 7, 8]
      - heading: 2. Test it against a bad week
        text: With follow-up, a weekly person takes 40 minutes a week and everyone else averages 20.
        fields:
          - { label: Minutes I need each week }
          - { label: Minutes I had in my worst week }
          - { label: What I’ll drop to make room }
      - heading: 3. Say what the invitation means
        fields:
          - label: What I’ll tell people before it arrives
            example: “I’m setting up a regular half hour with everyone. Your topics go first, and nothing is wrong.”
            lineCount: 3
      - fields:
          - label: What I’ll send when I have to move one
            example: “I can’t make two o’clock, and I don’t want to miss it. Is tomorrow at ten all right?”
            lineCount: 2
      - heading: 4. Before you close the calendar
        checklist:
          - The next four weeks are booked, somewhere we can’t be overheard.
          - Each person has a shared page that only the two of us can see.
          - I’ve invited them to add the first topic.
