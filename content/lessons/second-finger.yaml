title: Second finger
durationMin: 7
steps:
  - title: Find F natural
    text: >-
      With no sharps after the clef, the fourth line is plain F, called F natural. It is only a half
      step above E, so it belongs to your second finger. Keep the third in the air.
    teaches: [note:F3, finger:2]
    example:
      abc: 'D, E, F,2 |'
      show: [staff, fingerboard]
      focus: 3
  - title: Find middle C
    text: >-
      On the A string, the second finger plays C natural. This is the piano’s middle C. Your thumb
      is right behind this finger, so the hand should feel at its most balanced here.
    teaches: [note:C4]
    example:
      abc: 'A, B, C2 |'
      show: [staff, fingerboard]
      focus: 3
  - title: A darker pattern
    text: >-
      Open, 1, 2, 4 has the shaded sound called minor. Only one note has changed. Fingers 1 and 4
      stay exactly where they were, and the third goes down together with the fourth.
    example:
      abc: 'D, E, F, G, | A, B, C D |'
    selfCheck:
      - There is still a clear gap between my first and second fingers.
      - My third finger hovers over its own spot while the second plays.
  - title: Second or third?
    text: Check the key signature before you choose a finger for this note.
    example:
      abc: 'F,4 |'
      description: Bass clef, no sharps. A note on the fourth line.
    question:
      choices: [Second, Third]
      answer: Second
      hint: Is there a sharp after the clef?
      explanation: There is no sharp, so this is F natural.
exercise:
  score: old-ballad
  text: >-
    Every F and C here takes the second finger. If one is far too high, the third finger has
    probably gone down out of habit.
