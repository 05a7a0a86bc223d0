id: feedback-that-lands
name: Feedback That Lands
authors: [Ruth Calloway-Sen]
synopsis: >-
  Bring one conversation you have been putting off. In six short lessons you will find the fact under your irritation,
  say it in four lines, handle the reply and follow it through. Then you will ask for some feedback of your own.
topics: [Feedback, Communication]
attachments:
  - { name: Study guide, file: handout.pdf }
modules:
  - name: Getting it straight
    lessons:
      - name: From verdict to fact
        slide: 01-from-verdict-to-fact.png
        narration: 01-from-verdict-to-fact.m4a
        transcript: 01-from-verdict-to-fact.vtt
      - name: Check your own part
        slide: 02-check-your-own-part.png
        narration: 02-check-your-own-part.m4a
        transcript: 02-check-your-own-part.vtt
        attachments:
          - { name: 'Worksheet 1: Find the fact', file: worksheet-1-find-the-fact.pdf }
  - name: Saying it aloud
    lessons:
      - name: Say it in four lines
        slide: 03-say-it-in-four-lines.png
        narration: 03-say-it-in-four-lines.m4a
        transcript: 03-say-it-in-four-lines.vtt
      - name: When they push back
        slide: 04-when-they-push-back.png
        narration: 04-when-they-push-back.m4a
        transcript: 04-when-they-push-back.vtt
        attachments:
          - { name: 'Worksheet 2: Plan the conversation', file: worksheet-2-plan-the-conversation.pdf }
  - name: Making it ordinary
    lessons:
      - name: Notice the next attempt
        slide: 05-notice-the-next-attempt.png
        narration: 05-notice-the-next-attempt.m4a
        transcript: 05-notice-the-next-attempt.vtt
      - name: Ask for your own
        slide: 06-ask-for-your-own.png
        narration: 06-ask-for-your-own.m4a
        transcript: 06-ask-for-your-own.vtt
        attachments:
          - { name: 'Worksheet 3: Follow through', file: worksheet-3-follow-through.pdf }
