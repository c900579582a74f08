title: Fourth position on every string
durationMin: 8
steps:
  - title: One note, two places
    text: >-
      In fourth position on the C, G or D string, your first finger plays the very same note as the
      next higher open string. This is a unison. Play the open A, then match it on the D string. The
      colour is warmer, but the pitch should not change at all.
    example:
      abc: '"_A:4"!0!A,2 "_D:4"!1!A,2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: Old notes, new fingers
    text: >-
      From that A, the third finger gives B and the fourth gives middle C. They look just as they
      did on the A string, so watch the finger number above and the label below. Here they send you
      to the D string.
    example:
      abc: '"_D:4"!1!A, !3!B, !4!C2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: The two low strings
    text: >-
      The same shape gives G, A and B flat on the C string, and D, E and F on the G string. Check
      each first finger against the open string next door before you go on.
    example:
      abc: '"_C:4"!1!G,, !3!A,, !4!B,,2 | "_G:4"!1!D, !3!E, !4!F,2 |'
      key: F
      show: [staff, fingerboard]
      focus: 4
  - title: Find the twin
    text: >-
      Your thumb is at the heel and your first finger is on the G string. Which open string should
      it match?
    question:
      choices: [C, G, D, A]
      answer: D
      hint: Look to the next higher string.
      explanation: First finger in fourth position on the G string is D, in unison with the open D.
exercise:
  score: twin-voices
  text: >-
    Your hand stays at the heel throughout. When an open string is followed by its fingered twin,
    try to make them sound like one singer changing vowel. Bars 5, 6 and 7 lie on the A, D and G
    strings in turn.
