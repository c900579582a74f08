title: Listening for the ring
durationMin: 7
steps:
  - title: Notes that answer back
    text: >-
      Every C, G, D and A has a relative among the open strings. Play this D, then stop the bow on
      the string, which silences it. If it was in tune, the open D string carries on singing your
      note.
    example:
      abc: 'D2 z2 |'
      key: G
      show: [staff, fingerboard]
      focus: 1
  - title: Find the edges
    text: >-
      Hold this G and roll your fingertip slowly toward the pegs, then toward the bridge. The tone
      dulls on each side and glows in between. Settle in the glow and stay there for a whole bow.
    example:
      abc: 'G,4 |'
      key: G
    selfCheck:
      - I can hear the tone change before I look at the screen.
  - title: Which one rings?
    text: One of these notes will get a strong answer from an open string.
    example:
      abc: 'B,, A,, F,2 |'
      key: G
      description: Bass clef, one sharp. Low B, low A and F sharp.
    question:
      choices: [B, A, F sharp]
      answer: A
      hint: Which of them shares its name with a string?
      explanation: >-
        Low A sets the open A ringing. Judge B and F sharp by the ringing notes on either side of
        them.
exercise:
  score: cathedral
  text: >-
    Every whole note here is one that rings. Tune carefully first, because an open string can only
    answer the pitch that it is tuned to.
