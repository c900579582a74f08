title: Long notes on the low strings
durationMin: 7
steps:
  - title: The bow can bend a note
    text: >-
      Try an experiment on the open C. A fast, forceful stroke swings the string so wide that it
      goes sharp. A slow, crushing one drags it flat. Between the two is a stroke that leaves the
      pitch alone.
    example:
      abc: 'C,,4 |'
    bow: { string: C, direction: both, speed: slow }
  - title: Start cleanly
    text: >-
      A thick string takes a moment to settle, and that moment counts. Put the finger fully down,
      let the hair grip, and begin at the speed that you mean to keep.
    example:
      abc: 'F,,4 | E,,4 |'
      show: [staff, fingerboard]
      focus: 1
  - title: Find the culprit
    text: >-
      Your open C starts sharp on every down-bow, then settles into tune. What should you change?
    question:
      choices: [The fine tuner, The start of the stroke, The left hand]
      answer: The start of the stroke
      hint: No finger is involved, and the string is right once it settles.
      explanation: The bow is setting off too fast. Start calmly and spend it evenly.
exercise:
  score: the-ground-below
  text: >-
    Play this bass line at a comfortable, middling volume. Aim for the same bow speed on the first
    beat of every note as on the last.
