title: Key signatures in tenor clef
durationMin: 7
steps:
  - title: Two sharps, rearranged
    text: >-
      D major still has F sharp and C sharp, but the signs move to the new F and C lines. In tenor
      clef the first sharp sits low and the second high, the opposite of what you are used to.
    teaches: [tenorKey:D]
    example:
      abc: 'D, E, F, G, | A, B, C D |'
      clef: tenor
      key: D
      show: [staff, fingerboard]
      focus: 3
  - title: One sharp, in every octave
    text: >-
      G major’s one sharp is on the second line. It also applies to the F above the staff, a long
      way from the sign and easy to forget. Both take the third finger here.
    teaches: [tenorKey:G]
    example:
      abc: '"_D:1"!3!F, !4!G, !0!A,2 | "_A:4"!1!E !3!F !4!G2 |'
      clef: tenor
      key: G
      show: [staff, fingerboard]
      focus: 5
  - title: One flat
    text: >-
      F major’s flat sits in the space just above the middle line. That is B flat, so reach back
      with your first finger on the A string.
    teaches: [tenorKey:F]
    example:
      abc: 'F, A, "_A:1:backward"B, C |'
      clef: tenor
      key: F
      show: [staff, fingerboard]
      focus: 3
  - title: Clef, key, note
    text: Read them in that order. What is this note?
    example:
      abc: 'C4 |'
      clef: tenor
      key: D
      description: Tenor clef, two sharps. A note on the fourth line.
    question:
      choices: [C, C sharp, F sharp]
      answer: C sharp
      hint: The clef names this line. Is there a sharp on it?
      explanation: The fourth line is middle C, and the second sharp raises it.
exercise:
  score: courtyard-dance
  text: >-
    Before you play, point to every F and C in the piece. The long open A in bar 4 is your moment to
    move up to fourth position.
