title: Middle C moves house
durationMin: 7
steps:
  - title: Four old friends
    text: >-
      Here are A, B, C and D on the A string, in bass clef. They are already spilling off the top of
      the staff, and higher notes need still more ledger lines. Cellists solve this with a second
      clef.
    example:
      abc: 'A, B, C D |'
      show: [staff, fingerboard]
      focus: 3
  - title: The same notes in tenor clef
    text: >-
      These are the very same sounds and fingers. The centre of the tenor clef points at the fourth
      line from the bottom and names it middle C. Your open A is now on the middle line.
    teaches: [clef:tenor]
    example:
      abc: 'A, B, C D |'
      clef: tenor
      show: [staff, fingerboard]
      focus: 3
  - title: Follow the clef
    text: Name this note.
    example:
      abc: 'C4 |'
      clef: tenor
      description: Tenor clef. A note on the fourth line.
    question:
      choices: [A, C, D, F]
      answer: C
      hint: It is on the line that runs through the centre of the clef.
      explanation: The fourth line is middle C, your second finger on the A string.
  - title: An open string
    text: Which one is it?
    example:
      abc: 'A,4 |'
      clef: tenor
      description: Tenor clef. A note on the middle line.
    question:
      choices: [C, G, D, A]
      answer: A
      hint: In bass clef this line would be D. Here, count down two steps from middle C.
      explanation: In tenor clef the middle line is your open A.
exercise:
  score: new-address
  text: >-
    There are only four notes, all on the A string in first position. Say each name as you play it,
    so that you learn the notes as well as the finger numbers.
