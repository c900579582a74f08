title: Lines and spaces
durationMin: 7
steps:
  - title: The five lines
    text: >-
      From the bottom, the lines are G, B, D, F and A. Three are your open strings, so there are
      only two to learn. The clef helps with one of them: its two dots sit either side of the F
      line.
    example:
      abc: 'G,, B,, D, F, | A,4 |'
      show: [staff, fingerboard]
      focus: 4
  - title: The four spaces
    text: >-
      The spaces are A, C, E and G. Your hand already knows the pattern. The space just above an
      open string takes the first finger, and the space just below one takes the fourth.
    example:
      abc: 'A,, C, E, G, |'
      show: [staff, fingerboard]
      focus: 1
  - title: Name this note
    text: Find the nearest open string, then step up or down from it.
    example:
      abc: 'C,4 |'
      description: Bass clef. A note in the second space.
    question:
      choices: [A, B, C, E]
      answer: C
      hint: It is one step below the middle line, and the middle line is D.
      explanation: The second space is C, your fourth finger on the G string.
  - title: And this one
    text: This time the note is on a line.
    example:
      abc: 'B,,4 |'
      description: Bass clef. A note on the second line.
    question:
      choices: [G, A, B, D]
      answer: B
      hint: Going from one line to the next skips a letter. The bottom line is G.
      explanation: The second line is B, halfway between your open G and D.
  - title: Steps or skips?
    text: Fluent readers see the shape before the names. How does this bar move?
    example:
      abc: 'C, E, G, E, |'
      description: Bass clef. Notes in the second, third, fourth and third spaces.
    question:
      choices: [By step, By skip]
      answer: By skip
      hint: A step goes from a space to the line beside it. Is any of these on a line?
      explanation: Space to space skips a letter each time, here C, E, G and back to E.
exercise:
  score: stepping-stones
  text: >-
    Nearly every bar keeps to lines alone or spaces alone. Name the notes aloud first, then play,
    reading the note heads before you glance at the finger numbers.
