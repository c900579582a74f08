title: Three beats in a bar
durationMin: 6
steps:
  - title: The time signature
    text: >-
      The two numbers after the clef are the time signature. The top one counts the beats in a bar,
      and a 4 below says that the beat is a quarter note. In 3/4 you count “ONE, two, three”, as in
      a waltz.
    teaches: [meter:3/4]
    example:
      abc: 'G,, D, D, | G,, D, D, |'
      meter: 3/4
      tempo: 80
  - title: A dot adds half
    text: >-
      A dot after a note makes it half as long again. A half note has two beats, so a dotted half
      note has three. It fills one bar of 3/4 exactly.
    teaches: [beats:3]
    example:
      abc: 'D, A, A, | D,3 |'
      meter: 3/4
      tempo: 80
      focus: 4
  - title: How long is the last note?
    text: Look closely at what follows its head.
    example:
      abc: 'A,2 D, | G,,3 |'
      meter: 3/4
      focus: 3
      description: The last note is hollow, with a stem and a dot after its head.
    question:
      choices: [2 beats, 3 beats, 4 beats]
      answer: 3 beats
      hint: Start with a half note, then add half of that for the dot.
      explanation: Two beats for the half note and one more for the dot.
exercise:
  score: open-string-waltz
  text: >-
    You are the bass player in a dance band. Lean a little on the first note of each bar and keep
    the other two light. The count-in has three clicks this time.
