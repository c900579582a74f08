title: Above and below the staff
durationMin: 6
steps:
  - title: The cellar
    text: >-
      Everything below the staff belongs to the C string. F hangs under the bottom line, E is on the
      first ledger line, D hangs under that, and C is on the second. Count the little lines before
      you look at the note.
    example:
      abc: 'F,, E,, D,, C,, |'
      show: [staff, fingerboard]
      focus: 2
  - title: The attic
    text: >-
      In first position, everything above the staff belongs to the A string. B rests on the top
      line, middle C is on the first ledger line, and D rests on that.
    example:
      abc: 'A, B, C D |'
      show: [staff, fingerboard]
      focus: 3
  - title: One from below
    text: There is one ledger line, and the note hangs beneath it.
    example:
      abc: 'D,,4 |'
      description: Bass clef. A note under the first ledger line below the staff.
    question:
      choices: [C, D, E, F]
      answer: D
      hint: The first ledger line is E. Go down one more step.
      explanation: Low D, with your first finger on the C string.
  - title: One from above
    text: Which finger plays this note on the A string?
    example:
      abc: 'C4 |'
      description: Bass clef, no sharps. A note on the first ledger line above the staff.
    question:
      choices: [First, Second, Third, Fourth]
      answer: Second
      hint: It is middle C, and there is no sharp in the key signature.
      explanation: C natural lies a half step above your first-finger B.
exercise:
  score: cellar-and-attic
  text: >-
    A low voice asks, a high voice answers, and the low one has the last word. Use each rest to
    carry both arms across to the far string.
