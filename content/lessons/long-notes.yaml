title: Half notes and whole notes
durationMin: 6
steps:
  - title: Two beats
    text: >-
      A hollow note with a stem is a half note, also called a minim. It lasts as long as two quarter
      notes. Keep the bow moving through both beats, right up to the next note.
    teaches: [beats:2]
    example:
      abc: 'D, D, D,2 | A, A, A,2 |'
      focus: 3
  - title: Four beats
    text: >-
      A hollow note with no stem is a whole note, or semibreve. It fills a bar of four beats. Start
      near the frog and move slowly, so that you still have some bow left when you count four.
    teaches: [beats:4]
    example:
      abc: 'D,2 D,2 | G,,4 |'
      focus: 3
  - title: A longer silence
    text: >-
      A small block sitting on the middle line is a half rest, two beats of silence. Count a rest as
      carefully as a note, and leave the bow still on the string while you wait.
    teaches: [rest:2]
    example:
      abc: 'G,,2 z2 | D,2 z2 |'
  - title: Count it out
    text: The bar starts on beat 1. On which beat does the first A begin?
    example:
      abc: 'D,2 A, A, |'
      description: A half note D, then two quarter notes on A.
    question:
      choices: [Beat 2, Beat 3, Beat 4]
      answer: Beat 3
      hint: The D is hollow, so it takes more than one beat.
      explanation: The half note fills beats 1 and 2, so the A starts on beat 3.
exercise:
  score: procession
  text: >-
    Count “1, 2, 3, 4” aloud all the way through. Long notes tempt everyone to leave early, so hold
    each whole note until the next bar’s first click.
