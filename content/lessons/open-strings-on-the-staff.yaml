title: Open strings on the staff
durationMin: 6
steps:
  - title: Bottom, middle, top
    text: >-
      The curl at the start is the bass clef, the cello’s home. The higher a note sits, the higher
      it sounds. Three open strings are easy to spot: G on the bottom line, D on the middle line and
      A on the top line.
    example:
      abc: 'G,, D, A, z |'
      show: [staff, fingerboard]
      focus: 1
  - title: C lives below
    text: >-
      The C string is too low for the staff, so two short ledger lines extend it downward. To bow
      it, let your right hand sink toward your knee. A thick string starts slowly, so give it a
      little more weight.
    example:
      abc: 'G,, G,, C,, C,, |'
      show: [staff, fingerboard]
      focus: 3
  - title: Which string is this?
    text: Count the lines from the bottom.
    example:
      abc: 'D, D, D, D, |'
      description: Bass clef. Four quarter notes on the middle line.
    question:
      choices: [C, G, D, A]
      answer: D
      hint: The notes are on the middle line. Think bottom, middle, top.
      explanation: The middle line is D.
  - title: And this one?
    text: Look at which line passes through the heads of the notes.
    example:
      abc: 'G,, G,, G,, G,, |'
      description: Bass clef. Four quarter notes on the bottom line.
    question:
      choices: [C, G, D, A]
      answer: G
      hint: They are low, but still on the staff.
      explanation: The bottom line is G. Only C needs ledger lines.
  - title: Read a whole bar
    text: Which strings are these, from left to right?
    example:
      abc: 'A, D, G,, C,, |'
      description: >-
        Bass clef. Notes on the top line, the middle line, the bottom line and the second ledger
        line below.
    question:
      choices: [C G D A, A D G C, A G D C]
      answer: A D G C
      hint: The notes fall, one string at a time, from the top line.
      explanation: From highest to lowest, just as you tune them.
exercise:
  score: down-the-stairs
  text: >-
    Say the name of each string aloud once before you play. Then bow the piece, keeping your eyes on
    the music and letting your arm find the strings.
