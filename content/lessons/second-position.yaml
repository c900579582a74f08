title: Second position
durationMin: 9
steps:
  - title: Lower second position
    text: >-
      Second position comes in two forms. For the lower one, move up just a half step, so that your
      first finger takes the second’s place on C. The third finger now plays D, which you can check
      with the open string.
    teaches: [position:lower 2nd]
    example:
      abc: '"_A:1"!1!B, "_A:2"!1!C !3!D2 |'
      key: G
      show: [staff, fingerboard]
      focus: 2
  - title: Upper second position
    text: >-
      Move up a whole step instead, and your first finger takes the third’s place on C sharp. Now
      the ringing D is under finger 2, and finger 4 reaches E.
    teaches: [position:upper 2nd]
    example:
      abc: '"_A:1"!1!B, "_A:2+"!1!C !2!D !4!E |'
      key: D
      show: [staff, fingerboard]
      focus: 2
  - title: Small, but still a shift
    text: >-
      The distance is so short that it is tempting to reach and leave the thumb behind. Move the
      arm. On the D string, upper second position gives F sharp, G and an A that matches your open
      string.
    example:
      abc: '"_D:1"!1!E, "_D:2+"!1!F, !2!G, !4!A, |'
      key: D
    selfCheck:
      - After the shift, my thumb is behind my second finger again.
      - My fourth-finger A sounds the same as the open A.
exercise:
  score: the-side-door
  text: >-
    A 1 over C sharp or F sharp means upper second position. The 1 over C natural in bar 5 means the
    lower one. Let the ring of the next D or G tell you whether you have arrived.
