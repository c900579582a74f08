title: Third finger on the D string
durationMin: 6
steps:
  - title: Half steps and sharps
    text: >-
      A half step, or semitone, is the distance from one piano key to the very next. Two make a
      whole step, like D to E. A sharp, ♯, raises a note by a half step. The two sharps after this
      clef are a key signature: every F and C is played sharp.
    teaches: [key:D]
    example:
      abc: 'D,2 E,2 |'
      key: D
  - title: Find F sharp
    text: >-
      With your first finger still on E, put the second and third down as a pair. Neighbouring
      fingers are a half step apart, so the third gives F sharp.
    teaches: [note:F#3, finger:3]
    example:
      abc: 'D, E, F,2 |'
      key: D
      show: [staff, fingerboard]
      focus: 3
  - title: Three fingers as one
    text: >-
      Now start from the top. Drop all three fingers at once, lift two to uncover E, then lift the
      last. It should sound like the start of “Three Blind Mice”. The microphone cannot tell which
      finger you use, so take a look.
    example:
      abc: 'F, E, D,2 |'
      key: D
    selfCheck:
      - Fingers 1, 2 and 3 are all on the string for F sharp.
      - Lifted fingers stay curved, just above their spots.
  - title: Name the note
    text: It sits on the fourth line. Remember to look at the key signature.
    example:
      abc: 'F,4 |'
      key: D
      description: Bass clef, two sharps. A note on the fourth line.
    question:
      choices: [E, F, F sharp]
      answer: F sharp
      hint: One of the two sharps after the clef is on this same line.
      explanation: The fourth line is F, and the key signature makes it sharp.
exercise:
  score: over-the-hill
  text: >-
    The second and third fingers like to huddle, which leaves F sharp low. Keep a gap between them,
    most of all when you come to F sharp from the A string.
