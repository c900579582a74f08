title: The D major scale
durationMin: 7
steps:
  - title: The same shape on A
    text: >-
      Take the pattern you know, open, 1, 3, 4, across to the A string. It gives A, B, C sharp and
      D. C sharp has a ledger line of its own above the staff, and D sits on top of that line.
    teaches: [note:C#4, note:D4]
    example:
      abc: 'A, B, C D |'
      key: D
      show: [staff, fingerboard]
      focus: 3
  - title: Eight notes up
    text: >-
      Join the two strings and you have a major scale, from D to the D an octave above. While the
      open A sounds, your fingers have a whole beat to move across.
    example:
      abc: 'D, E, F, G, | A, B, C D |'
      key: D
      show: [staff, fingerboard]
      focus: 5
  - title: And down again
    text: >-
      Coming down is harder, because open A is followed by G, which needs all four fingers at once.
      Set them over the D string while the A is still sounding. Fingers first, then bow.
    example:
      abc: 'D C B, A, | G, F, E, D, |'
      key: D
      show: [staff, fingerboard]
      focus: 5
  - title: Which finger?
    text: This note is on the A string.
    example:
      abc: 'C4 |'
      key: D
      description: Bass clef, two sharps. A note on the first ledger line above the staff.
    question:
      choices: [First, Third, Fourth]
      answer: Third
      hint: It is C sharp, a half step below the top note of the scale.
      explanation: C sharp takes the third finger, straight across from F sharp.
exercise:
  score: wedding-bells
  text: >-
    Climb the scale, come back down, then skip through it like a peal of bells. The top D should
    sound like your open D, an octave higher.
