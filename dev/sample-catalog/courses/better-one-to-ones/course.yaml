id: better-one-to-ones
name: Better One-to-Ones
authors: [Imani Thornbury]
synopsis: >-
  Turn the weekly status report into the half hour your people would least like to lose. Set a rhythm you can keep, hear
  what is behind “fine”, and use the time to hand over real decisions and plan what each person learns next.
topics: [Coaching, Delegation, New managers]
attachments:
  - { name: Study guide, file: handout.pdf }
modules:
  - name: Make the time
    lessons:
      - name: Find a rhythm you can keep
        slide: 01-find-a-rhythm.png
        narration: 01-find-a-rhythm.m4a
        transcript: 01-find-a-rhythm.vtt
      - name: Share out the half hour
        slide: 02-share-out-the-half-hour.png
        narration: 02-share-out-the-half-hour.m4a
        transcript: 02-share-out-the-half-hour.vtt
        attachments:
          - { name: 'Worksheet 1: Set up your one-to-ones', file: worksheet-1-set-up-your-one-to-ones.pdf }
  - name: Hear what matters
    lessons:
      - name: Get beneath the update
        slide: 03-get-beneath-the-update.png
        narration: 03-get-beneath-the-update.m4a
        transcript: 03-get-beneath-the-update.vtt
      - name: When everything is fine
        slide: 04-when-everything-is-fine.png
        narration: 04-when-everything-is-fine.m4a
        transcript: 04-when-everything-is-fine.vtt
        attachments:
          - { name: 'Worksheet 2: Meeting notes', file: worksheet-2-meeting-notes.pdf }
  - name: Help them grow
    lessons:
      - name: Hand over one decision
        slide: 05-hand-over-one-decision.png
        narration: 05-hand-over-one-decision.m4a
        transcript: 05-hand-over-one-decision.vtt
      - name: Talk about next year
        slide: 06-talk-about-next-year.png
        narration: 06-talk-about-next-year.m4a
        transcript: 06-talk-about-next-year.vtt
        attachments:
          - { name: 'Worksheet 3: Growth plan', file: worksheet-3-growth-plan.pdf }
