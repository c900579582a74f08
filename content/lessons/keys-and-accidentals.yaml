title: Key signatures and accidentals
durationMin: 8
steps:
  - title: One sharp, G major
    text: >-
      Read the key signature before the first note, because it chooses your fingers. With one sharp,
      F is sharp and C is not. That means third finger on the D string and second finger on the A.
    teaches: [key:G]
    example:
      abc: 'D, E, F, G, | A, B, C D |'
      key: G
      show: [staff, fingerboard]
      focus: 7
  - title: A passing sharp
    text: >-
      A sign written just before a note is an accidental. It overrules the key signature for that
      line or space until the end of the bar. Here the first C is sharp. After the bar line, C is
      natural again, and a natural sign, ♮, reminds you.
    teaches: [accidental]
    example:
      abc: 'D ^C D2 | C B, A,2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: The natural sign
    text: >-
      A natural can also cancel the key signature. G major asks for F sharp, but this F is natural,
      so your second finger plays it instead of your third.
    example:
      abc: 'G, =F, E, D, |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: How long does it last?
    text: Name the highlighted note.
    example:
      abc: '^C D C D |'
      key: G
      focus: 3
      description: >-
        Bass clef, one sharp. The bar starts with a sharp sign before a note on the first ledger
        line above. The highlighted third note is on the same line, with no sign.
    question:
      choices: [C natural, C sharp]
      answer: C sharp
      hint: Look back to the start of the bar. Have you crossed a bar line since?
      explanation: The sharp on the first note holds for the rest of the bar.
exercise:
  score: a-change-of-mind
  text: >-
    Find the C sharp and the F natural before you start. After each one, the same note comes back as
    the key signature has it, so be ready to swap your second and third fingers again.
